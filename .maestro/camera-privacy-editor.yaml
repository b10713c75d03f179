# A picture from the camera loses its location, and is blurred and confirmed before it can be posted.
# It needs a camera, which the iOS simulator lacks.
appId: ${APP_ID}
---
- launchApp:
    clearState: true
    permissions: { camera: allow }
- runFlow: subflows/sign-in.yaml
- runFlow: subflows/open-camera.yaml
- tapOn: { text: Take the photo, enabled: true }
- assertVisible: Privacy editor
- assertVisible: No location data in this photo
- assertVisible: { text: Done, enabled: false }
- swipe: { start: '40%, 25%', end: '60%, 35%' }
- assertVisible: Your photo, with 1 blurred area
- tapOn: No child can be identified in this photo
- tapOn: Done
- assertVisible: .*Checked, 1 area blurred.*
