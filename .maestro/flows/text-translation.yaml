appId: ${APP_ID}
name: Typed text is detected, translated and kept
---
- runFlow: ../steps/fresh-start.yaml
- runFlow: { file: ../steps/type.yaml, env: { TEXT: 'Where is the station?' } }
- extendedWaitUntil: { visible: { id: translate-output, text: '.*estación.*' }, timeout: 2000 }
- assertVisible: { id: detected-language, text: '.*English.*' }
- runFlow: { file: ../steps/expect-one-history-item.yaml, env: { MODE: Typed } }
