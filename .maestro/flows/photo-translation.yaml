appId: ${APP_ID}
name: A menu from the gallery is overlaid and kept
---
- addMedia: [../menu.png]
- runFlow: ../steps/fresh-start.yaml
- tapOn: { id: open-camera }
- tapOn: { id: camera-gallery }
# The newest photo in each system's own picker.
- runFlow:
    when: { platform: Android }
    commands:
      - tapOn: { text: 'Photo taken on .*', index: 0 }
- runFlow:
    when: { platform: iOS }
    commands:
      - tapOn: { text: 'Photo, .*', index: 0 }
- extendedWaitUntil: { visible: { id: photo-overlay }, timeout: 60000 }
- runFlow: { file: ../steps/expect-one-history-item.yaml, env: { MODE: Photo } }
