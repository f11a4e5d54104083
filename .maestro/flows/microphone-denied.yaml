appId: ${APP_ID}
name: A denied microphone is explained, and typing still works
---
- runFlow: ../steps/fresh-start.yaml
- launchApp: { permissions: { all: deny } }
- tapOn: { id: open-voice }
- runFlow:
    when: { visible: 'Don.t [Aa]llow' }
    commands:
      - tapOn: 'Don.t [Aa]llow'
- assertVisible: { id: microphone-denied }
- assertVisible: Open Settings
- tapOn: { id: back }
- runFlow: { file: ../steps/type.yaml, env: { TEXT: 'Where is the station?' } }
- extendedWaitUntil: { visible: { id: translate-output }, timeout: 60000 }
