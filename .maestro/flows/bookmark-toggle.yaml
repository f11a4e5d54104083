appId: ${APP_ID}
name: A bookmark joins the phrasebook and leaves it
---
- runFlow: ../steps/fresh-start.yaml
- runFlow: { file: ../steps/type.yaml, env: { TEXT: 'Where is the station?' } }
- extendedWaitUntil: { visible: { id: translate-output }, timeout: 60000 }
- tapOn: { id: bookmark }
- tapOn: { id: tab-phrasebook }
- assertVisible: { id: phrase }
- tapOn: { id: tab-translate }
- tapOn: { id: bookmark }
- tapOn: { id: tab-phrasebook }
- assertVisible: { id: phrasebook-empty }
