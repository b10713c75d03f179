# The Back button leaves Welcome, a sheet, the search and a tab in turn, and each time reaches the map.
appId: ${APP_ID}
tags: [android]
---
- launchApp:
    clearState: true
- assertVisible: Places your children will love
- back
- tapOn: Filters
- assertVisible: Kind of place
- back
- assertNotVisible: Kind of place
- tapOn: Search a place or city
- assertVisible: Where to today\?
- hideKeyboard
- back
- tapOn: Trips
- assertVisible: Plan days out and holidays
- back
- assertVisible: Go to my location
