appId: ${APP_ID}
name: The tutor corrects a beginner's Spanish
---
- runFlow: ../steps/fresh-start.yaml
- runFlow: ../steps/buy-pro.yaml
- tapOn: { id: tutor-level-beginner }
- scrollUntilVisible: { element: { id: tutor-start } }
- tapOn: { id: tutor-start }
- tapOn: { id: tutor-input }
- inputText: Yo es estudiante
- tapOn: { id: tutor-send }
- extendedWaitUntil:
    { visible: { id: tutor-corrected, text: 'Yo soy estudiante.*' }, timeout: 120000 }
- extendedWaitUntil: { notVisible: { id: tutor-pending }, timeout: 120000 }
# No text on the screen has more than 80 words.
- assertNotVisible: '(\S+\s+){80}\S.*'
