import { EngineProcess } from '@/backend/engines/engine-process';
import { backgroundJob } from '@/backend/engines/job';
import type { EngineContext } from '@/backend/engines/models';
import { PADDLE_DETECTOR, PADDLE_RECOGNIZER } from '@/backend/engines/models/registry';
import type { EngineCheck } from '@/backend/engines/models/types';
import { Failure } from '@/backend/failure';
import { AUTO, languageName, LANGUAGES } from '@/schemas/languages';
import type { Recognition } from '@/schemas/recognition';
import { alphabetOf, findTesseractData } from './alphabets';
import { CHECK_TEXT, checkPicture } from './check-picture';
import type { Reader, ReadRequest } from './types';

const MODELS = [PADDLE_DETECTOR, PADDLE_RECOGNIZER];
/** At about a second a photo, more would wait longer than a retry takes. */
const MAX_WAITING = 6;

export function createReader({ config, log, models }: EngineContext): Reader {
  const data = findTesseractData(config.TESSDATA_PREFIX);
  const engine = new EngineProcess<ReadRequest, Recognition, Recognition>({
    worker: 'reader',
    concurrency: 1,
    maxWaiting: MAX_WAITING,
  });
  let paddleCheck: Promise<boolean> | undefined;
  let saidBasic = false;

  const paddleInReach = async () =>
    (await models.inReach(PADDLE_DETECTOR)) && models.inReach(PADDLE_RECOGNIZER);

  function canRead(lang: string, withPaddle: boolean): boolean {
    const alphabet = alphabetOf(lang, data.names);
    return !!alphabet && (data.names.includes(alphabet.data) || (withPaddle && alphabet.inPaddle));
  }

  async function passesCheck(paddle?: ReadRequest['paddle']): Promise<boolean> {
    const request = { image: await checkPicture(), lang: 'en', data, paddle };
    const { lines } = await engine.call(request, { ...backgroundJob(), pro: true });
    return (
      lines
        .map(({ text }) => text)
        .join('')
        .replace(/\s/g, '') === CHECK_TEXT
    );
  }

  /** The default models, once they have read the check picture. Throws while they download. */
  async function checkedPaddle(): Promise<ReadRequest['paddle']> {
    if (!(await paddleInReach())) return undefined;
    try {
      const [detector, recognizer] = await Promise.all([
        models.open(PADDLE_DETECTOR),
        models.open(PADDLE_RECOGNIZER),
      ]);
      const paddle = { detector, recognizer };
      if (await (paddleCheck ??= passesCheck(paddle))) return paddle;
      for (const model of MODELS) models.reject(model, 'it could not read the check picture');
    } catch (error) {
      paddleCheck = undefined;
      if (error instanceof Failure && error.code !== 'model_unavailable') throw error;
      if (!(error instanceof Failure))
        await Promise.all(MODELS.map((model) => models.reportDamage(model)));
    }
    return undefined;
  }

  return {
    async languages() {
      const withPaddle = await paddleInReach();
      return new Set(LANGUAGES.map(({ code }) => code).filter((code) => canRead(code, withPaddle)));
    },

    async read(image, lang, job, onPart) {
      const paddle = await checkedPaddle();
      if (!paddle && !saidBasic) {
        saidBasic = true;
        log.info(
          'Photos are read by tesseract.js alone. PP-OCRv6 reads them better: allow huggingface.co, or put it in MODEL_DIR.',
        );
      }
      if (lang !== AUTO && !canRead(lang, !!paddle)) {
        throw new Failure(
          'unsupported_language',
          `This server cannot read ${languageName(lang)} in photos.`,
        );
      }
      return engine.call({ image, lang, data, paddle }, job, onPart);
    },

    async fetchModels() {
      if (await paddleInReach()) for (const model of MODELS) await models.fetch(model);
    },

    async check(): Promise<EngineCheck[]> {
      const verdict = async (paddle?: ReadRequest['paddle']) =>
        (await passesCheck(paddle).catch(() => false)) ? 'passed' : 'failed';
      const [detector, recognizer] = MODELS.map((model) => models.onDisk(model));
      const absent = async () => ((await paddleInReach()) ? 'not downloaded' : 'unavailable');
      return [
        {
          engine: 'PP-OCRv6',
          state: await (detector && recognizer ? verdict({ detector, recognizer }) : absent()),
        },
        { engine: 'tesseract.js', state: await verdict(), detail: data.names.join(' ') },
      ];
    },

    close: () => Promise.resolve(engine.stop()),
  };
}
