# Signs in from Welcome. EMAIL and PASSWORD belong to an approved member.
appId: ${APP_ID}
---
- tapOn: Sign in
- tapOn: E-mail
- inputText: ${EMAIL}
- tapOn: Password
- inputText: ${PASSWORD}
- pressKey: Enter
# iOS can offer to save the password.
- tapOn: { text: Not Now, optional: true }
- assertVisible: Search a place or city
