appId: ${APP_ID}
name: A downloaded pack translates in airplane mode
tags: [android]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: ../steps/fresh-start.yaml
- runFlow: { file: ../steps/choose-language.yaml, env: { SIDE: source, NAME: English, CODE: en } }
- runFlow: { file: ../steps/choose-language.yaml, env: { SIDE: target, NAME: French, CODE: fr } }
- openLink: translatoraitutor://packs
- scrollUntilVisible: { element: Download French }
- tapOn: Download French
- extendedWaitUntil: { visible: Delete French, timeout: 600000 }
- tapOn: { id: back }
- setAirplaneMode: enabled
- runFlow: { file: ../steps/type.yaml, env: { TEXT: 'The house is small.' } }
- extendedWaitUntil: { visible: { id: translate-output }, timeout: 60000 }
- assertVisible: { id: offline-result }
