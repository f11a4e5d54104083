appId: ${APP_ID}
name: The translation after the twentieth opens the paywall
---
- runFlow: ../steps/fresh-start.yaml
- runFlow: { file: ../steps/choose-language.yaml, env: { SIDE: source, NAME: English, CODE: en } }
- evalScript: ${output.room = 0}
- repeat:
    times: 20
    commands:
      - evalScript: ${output.room++}
      - runFlow: { file: ../steps/type.yaml, env: { TEXT: 'I am in room ${output.room}' } }
      - extendedWaitUntil: { visible: { id: translate-output }, timeout: 60000 }
      - tapOn: { id: clear-input }
      - runFlow:
          when: { visible: { id: ad-close } }
          commands:
            - tapOn: { id: ad-close }
- tapOn: { id: translate-input }
- inputText: One more
- assertVisible: { id: paywall }
- tapOn: { id: paywall-close }
- assertVisible: { id: translate-input, text: One more }
- assertVisible: { id: limit-notice }
- assertNotVisible: { id: translate-output }
