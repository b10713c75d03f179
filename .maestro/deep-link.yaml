# A link opens its screen from a cold start, and while the app runs.
appId: ${APP_ID}
---
- launchApp:
    clearState: true
- tapOn: Look around as a guest
- stopApp
- openLink: kinroam://trips
# iOS can ask before it opens the app.
- tapOn: { text: Open, optional: true }
- assertVisible: Plan days out and holidays
- openLink: kinroam://sign-in-link?token=short
- assertVisible: That link didn’t work
