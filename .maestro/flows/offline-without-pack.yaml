appId: ${APP_ID}
name: A missing pack is offered in airplane mode
tags: [android]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: ../steps/fresh-start.yaml
- runFlow: { file: ../steps/choose-language.yaml, env: { SIDE: source, NAME: English, CODE: en } }
- setAirplaneMode: enabled
- runFlow: { file: ../steps/choose-language.yaml, env: { SIDE: target, NAME: German, CODE: de } }
- runFlow: { file: ../steps/type.yaml, env: { TEXT: 'The house is small.' } }
- assertVisible: { id: download-pack-prompt }
