appId: ${APP_ID}
---
- launchApp: { clearState: true, clearKeychain: true }
- extendedWaitUntil: { visible: { id: onboarding-next }, timeout: 30000 }
- repeat:
    times: 4
    commands:
      - tapOn: { id: onboarding-next }
- tapOn: { id: signin-skip }
- tapOn: { id: paywall-close }
- assertVisible: { id: translate-input }
