appId: ${APP_ID}
---
- tapOn: { id: '${SIDE}-language' }
- tapOn: { id: language-search }
- inputText: ${NAME}
- tapOn: { id: 'language-${CODE}' }
