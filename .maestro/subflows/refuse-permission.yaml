# Passes the app's explanation and refuses the system prompt.
appId: ${APP_ID}
---
- tapOn: Continue
- tapOn: Don.t [Aa]llow
