appId: ${APP_ID}
name: The tutor opens after a purchase
---
- runFlow: ../steps/fresh-start.yaml
- runFlow: ../steps/buy-pro.yaml
- assertVisible: { id: tutor-level-beginner }
