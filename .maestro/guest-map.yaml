# A first launch reaches Welcome, and a guest finds a city on the map. San Francisco's places must be imported.
appId: ${APP_ID}
---
- launchApp:
    clearState: true
    permissions: { all: deny }
- assertVisible: Places your children will love
- tapOn: Look around as a guest
- tapOn: Search a place or city
- inputText: San Francisco
- tapOn: .*California, United States.*
# A cluster is drawn by the page, so this shows that the WebView and its bridge work.
- assertVisible: Group of .* places
- tapOn: .* places, show as a list
- assertVisible: .* places in this area
