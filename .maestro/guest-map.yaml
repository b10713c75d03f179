# A first launch reaches Welcome, and a guest finds a city on the map.
appId: app.kinroam
---
- launchApp:
    clearState: true
    permissions: { all: deny }
- assertVisible: Places your children will love
- tapOn: Look around as a guest
- tapOn: Search a place or city
- inputText: San Francisco
- tapOn: .*California, United States.*
- tapOn: '[0-9,]+ places'
- assertVisible: .* places in this area
