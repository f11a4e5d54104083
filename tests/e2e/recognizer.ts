/** Replaces the browser's recogniser, which would send sound to its maker's servers. */
export const installRecognizer = (page, { denied = false } = {}) =>
  page.addInitScript((refuses) => {
    window.webkitSpeechRecognition = class extends EventTarget {
      emit(type, fields = {}) {
        this.dispatchEvent(Object.assign(new Event(type), fields));
      }
      start() {
        window.recognizer = this;
        if (!refuses) return;
        setTimeout(() => this.emit('error', { error: 'not-allowed' }));
        this.stop();
      }
      stop() {
        window.recognizer = undefined;
        setTimeout(() => this.emit('end'));
      }
    };
  }, denied);

export async function say(page, lang, transcript, { isFinal = true, confidence = 0.9 } = {}) {
  await page.waitForFunction((code) => window.recognizer?.lang.startsWith(code), lang);
  await page.evaluate(
    ([alternative, isFinal]) => {
      const results = [Object.assign([alternative], { isFinal })];
      window.recognizer.emit('result', { resultIndex: 0, results });
    },
    [{ transcript, confidence }, isFinal],
  );
}
