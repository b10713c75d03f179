# A link opens its screen from a cold start.
appId: app.kinroam
---
- launchApp:
    clearState: true
- tapOn: Look around as a guest
- stopApp
- openLink: kinroam://trips
- assertVisible: Plan days out and holidays
