appId: ${APP_ID}
name: A fresh install is empty
---
- runFlow: ../steps/fresh-start.yaml
- assertNotVisible: { id: translate-output }
- tapOn: { id: tab-phrasebook }
- assertVisible: Bookmark a translation to keep it here.
- openLink: translatoraitutor://history
- assertVisible: { id: history-empty }
