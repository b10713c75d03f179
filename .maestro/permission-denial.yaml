# After the system prompts are refused, the app still works and leads to Settings.
appId: ${APP_ID}
---
- launchApp:
    clearState: true
    permissions: { all: unset }
- runFlow: subflows/sign-in.yaml
- tapOn: Go to my location
- runFlow: subflows/refuse-permission.yaml
- tapOn: For you
- assertVisible: Where are you heading\?
- runFlow: subflows/open-camera.yaml
- runFlow: subflows/refuse-permission.yaml
# Android asks twice before it leaves the permission to Settings.
- runFlow:
    when: { platform: Android }
    file: subflows/refuse-permission.yaml
- assertVisible: The camera is turned off
- assertVisible: Open Settings
