appId: ${APP_ID}
name: A free user's keyboard shows the lock in a notes app
tags: [android]
---
# First: adb shell ime enable <APP_ID>/com.translatoraitutor.keyboard.KeyboardService
- runFlow: ../steps/fresh-start.yaml
- openLink: translatoraitutor://keyboard
- scrollUntilVisible: { element: Choose keyboard }
- tapOn: Choose keyboard
- tapOn: '.*Translator AI Tutor.*'
- launchApp:
    appId: ${NOTES_APP || 'com.google.android.keep'}
- tapOn: ${NEW_NOTE || 'Take a note.*'}
- tapOn: Translate, locked
- assertVisible: Translating from the keyboard is part of Pro.
- assertVisible: Open app to upgrade
