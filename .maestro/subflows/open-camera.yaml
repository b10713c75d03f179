# Opens the camera screen from a new post.
appId: ${APP_ID}
---
- tapOn: Community(, \d+)?
- tapOn: New post
- scrollUntilVisible: { element: Take a photo }
- tapOn: Take a photo
