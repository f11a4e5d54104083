appId: ${APP_ID}
---
- tapOn: { id: tab-tutor }
- assertVisible: { id: paywall }
- tapOn: { id: paywall-buy }
- extendedWaitUntil: { visible: { id: tutor-setup }, timeout: 20000 }
