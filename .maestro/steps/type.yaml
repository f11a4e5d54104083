appId: ${APP_ID}
---
- tapOn: { id: translate-input }
- inputText: ${TEXT}
- hideKeyboard
