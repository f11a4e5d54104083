appId: ${APP_ID}
name: Pro has no banners
---
- runFlow: ../steps/fresh-start.yaml
- assertVisible: { id: ad-banner }
- runFlow: ../steps/buy-pro.yaml
- tapOn: { id: tab-translate }
- assertVisible: { id: translate-input }
- assertNotVisible: { id: ad-banner }
- tapOn: { id: tab-phrasebook }
- assertVisible: { id: phrasebook-empty }
- assertNotVisible: { id: ad-banner }
