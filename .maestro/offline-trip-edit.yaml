# An edit made in airplane mode survives a restart and syncs after the reconnection.
# Maestro can set airplane mode only on Android.
appId: ${APP_ID}
tags: [android]
onFlowComplete:
  - setAirplaneMode: disabled
---
- launchApp:
    clearState: true
- runFlow: subflows/sign-in.yaml
- tapOn: Trips
- tapOn: Create a trip
- tapOn: 'Destination: .*'
- inputText: San Francisco
- tapOn: .*California, United States.*
- tapOn: Next month
- scrollUntilVisible: { element: '15' }
- tapOn: '15'
- tapOn: Create trip
- assertVisible: Saved, and available offline

- setAirplaneMode: enabled
- tapOn: Trip options
- tapOn: Edit name, destination or dates
- tapOn: San Francisco trip
- eraseText
- inputText: Edited offline
- tapOn: Save
- assertVisible: .*1 change waiting to sync

- launchApp
- tapOn: Trips
- tapOn: .*Edited offline.*
- assertVisible: .*1 change waiting to sync
- setAirplaneMode: disabled
- extendedWaitUntil: { visible: 'Saved, and available offline', timeout: 60000 }

- tapOn: Trip options
- tapOn: Delete trip
- tapOn: Delete trip
- assertVisible: Trip deleted
