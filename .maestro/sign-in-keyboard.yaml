# The sign-in form stays usable with the keyboard open, and keeps its input after a refusal.
appId: ${APP_ID}
---
- launchApp:
    clearState: true
- tapOn: Sign in
- tapOn: E-mail
- inputText: not-an-address
- tapOn: Sign in
- assertVisible: Enter an address like name@example.com.
- assertVisible: not-an-address
