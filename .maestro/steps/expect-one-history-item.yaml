appId: ${APP_ID}
---
- openLink: translatoraitutor://history
- assertNotVisible: { id: history-item, index: 1 }
- tapOn: { id: history-item }
- assertVisible: ${MODE}
