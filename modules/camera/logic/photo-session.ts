import { createStore } from 'zustand';
import { Operation, type Outcome, type PairChoice } from '@/modules/translation';
import { AUTO } from '@/schemas/languages';
import type { Recognition } from '@/schemas/recognition';
import { readOnBackend } from '../data/backend-reader';
import { deviceReader } from '../data/device-reader';
import { discard, makeCopy, openFile, readSwatch } from '../data/photo-files';
import { t } from '../strings';
import { blocksOf, groupLines, turnUpright, type Row } from './blocks';
import type { DeviceReading } from './device-reading';
import { settledRows, withIdsOf } from './early-rows';
import type { Bounds } from './geometry';
import { BadFile, checkImageFile } from './image-file';
import { latestOnly } from './latest-only';
import { addTurns, cropFurther, WHOLE, type Framing, type Photo } from './photo';
import type { PhotoState, Stage } from './photo-state';
import { chooseBlocks, listedRows, photoTexts, withCorrections } from './photo-text';
import { colourReader, type ColourAt } from './print';
import { planSlots } from './slots';
import { translateRows } from './translate-rows';

const UNTRANSLATED = { translations: {}, result: undefined };
const UNREAD = { ...UNTRANSLATED, rows: [], slots: [] };

const coloursOf = async (photo: Photo) => colourReader(await readSwatch(photo), photo);

/** One open photo, from its file to its translations. Whatever is done to it counts once. */
export class PhotoSession {
  readonly operation = new Operation('photo');
  readonly store = createStore<PhotoState>(() => ({
    ...UNREAD,
    stage: 'opening',
    readByBackend: !deviceReader,
    cropped: false,
  }));

  private framing: Framing = { crop: WHOLE, turn: 0 };
  private shownFraming: Framing | undefined;
  private turnedByHand = false;
  private trustsDevice = false;
  private readWhole = false;
  /** What each translated part of this reading was taken to be in. */
  private readonly partLanguages = new Set<string>();
  private layouts = 0;
  private rowsAsRead: Row[] = [];
  private readonly corrections = new Map<string, string>();
  private running = new AbortController();

  constructor(
    private readonly originalUri: string,
    private pair: PairChoice,
  ) {}

  /** Starts, or goes on from wherever it stopped: after a failure, a purchase or a pack's download. */
  resume = () =>
    this.run((signal) => (this.readWhole ? this.translate(signal) : this.read(signal)));

  /** The user has agreed to send this photo. */
  readOnBackend = () => {
    this.store.setState({ readByBackend: true });
    return this.readAfresh();
  };

  acceptDoubtfulReading = () => {
    this.trustsDevice = true;
    return this.readAfresh();
  };

  rotate = () => {
    this.turnedByHand = true;
    return this.frame({ ...this.framing, turn: addTurns(this.framing.turn, 90) });
  };

  crop = (shown: Bounds) => this.frame(cropFurther(this.framing, shown));

  uncrop = () => this.frame({ ...this.framing, crop: WHOLE });

  /** Readers depend on the source, so a new one reads the photo again. */
  setPair(pair: PairChoice) {
    const sameSource = pair.source === this.pair.source;
    this.pair = pair;
    this.store.setState(UNTRANSLATED);
    return sameSource ? this.resume() : this.readAfresh();
  }

  correct(id: string, text: string) {
    const misread = this.rowsAsRead.find(({ block }) => block.id === id)?.block.text;
    if (misread !== undefined) this.corrections.set(misread, text);
    const translations = { ...this.state.translations };
    for (const { block } of this.rowsAsRead)
      if (block.text === misread) delete translations[block.id];
    this.store.setState({ rows: withCorrections(this.rowsAsRead, this.corrections), translations });
    return this.resume();
  }

  /** Stops what is under way and keeps the photo. */
  stop = () =>
    this.run(async (signal) =>
      this.update(signal, { trouble: { kind: 'failed', message: t('stopped') } }),
    );

  close(): void {
    this.running.abort();
    if (this.state.photo) discard(this.state.photo.uri);
    discard(this.originalUri);
    this.operation.leave();
  }

  /** From then on the photo counts, so cancelling must not throw it away. */
  get hasShownTranslation(): boolean {
    const translated = Object.values(this.state.translations);
    return !!this.operation.historyId || translated.some((block) => block && !block.unchanged);
  }

  private get state() {
    return this.store.getState();
  }

  private frame(framing: Framing) {
    this.framing = framing;
    return this.readAfresh();
  }

  private readAfresh() {
    this.readWhole = false;
    this.partLanguages.clear();
    this.store.setState({ ...UNREAD, stage: 'opening' });
    return this.resume();
  }

  /** Runs work in place of whatever was running. */
  private async run(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.running.abort();
    const { signal } = (this.running = new AbortController());
    this.store.setState({ trouble: undefined });
    try {
      await work(signal);
    } catch (error) {
      // Readers and engines report through outcomes, so what is thrown comes from the file.
      const fault = error instanceof BadFile ? error.fault : 'undecodable';
      this.update(signal, { trouble: { kind: 'bad-file', fault } });
    }
    this.update(signal, { stage: undefined, preparing: undefined });
  }

  private update(signal: AbortSignal, change: Partial<PhotoState>) {
    if (!signal.aborted) this.store.setState(change);
  }

  private begin(stage: Stage, signal: AbortSignal) {
    this.update(signal, { stage, preparing: undefined });
    return { signal, onPreparing: (preparing: number) => this.update(signal, { preparing }) };
  }

  private resultOf<Result>(outcome: Outcome<Result>, signal: AbortSignal) {
    if (outcome.status === 'failed') this.update(signal, { trouble: outcome.problem });
    return outcome.status === 'done' && !signal.aborted ? outcome.result : undefined;
  }

  private async showCopy(framing: Framing, signal: AbortSignal): Promise<Photo | undefined> {
    if (!this.shownFraming) await checkImageFile(await openFile(this.originalUri));
    const photo = await makeCopy(this.originalUri, framing);
    const replaced = signal.aborted ? photo : this.state.photo;
    if (replaced) discard(replaced.uri);
    if (signal.aborted) return undefined;
    this.framing = this.shownFraming = framing;
    this.store.setState({ photo, cropped: framing.crop !== WHOLE });
    return photo;
  }

  /** Plates from a reading that broke off stay, since they have been paid for. */
  private async read(signal: AbortSignal) {
    this.update(signal, { stage: 'opening' });
    const current = this.shownFraming === this.framing;
    let photo = current ? this.state.photo : await this.showCopy(this.framing, signal);
    if (!photo) return;

    const asTaken = photo;
    let colours = coloursOf(photo);
    const early = latestOnly(async ({ rotation, lines }: Recognition) => {
      const rows = rotation === 0 ? settledRows(groupLines(lines, await colours)) : [];
      if (rows.length < this.state.rows.length || chooseBlocks(rows).sent.length === 0) return;
      this.showRows(rows, asTaken, await colours, signal);
      await this.translatePart('reading', signal);
    });
    let [recognition] = await Promise.all([this.recognize(photo, signal, early.offer), colours]);
    await early.finish();
    if (!recognition) return;
    if (recognition.rotation !== 0 && !this.turnedByHand) {
      const turn = addTurns(this.framing.turn, recognition.rotation);
      photo = await this.showCopy({ ...this.framing, turn }, signal);
      if (!photo) return;
      [recognition, colours] = [turnUpright(recognition), coloursOf(photo)];
    }

    const rows = groupLines(recognition.lines, await colours);
    this.showRows(rows, photo, await colours, signal);
    if (signal.aborted) return;
    if (listedRows(rows).length === 0) {
      return this.update(signal, { ...UNREAD, trouble: { kind: 'no-text' } });
    }
    this.readWhole = true;
    await (this.partLanguages.size > 0 ? this.translateLastPart(signal) : this.translate(signal));
  }

  private showRows(grouped: Row[], photo: Photo, colourAt: ColourAt, signal: AbortSignal) {
    if (signal.aborted) return;
    const follows = this.state.rows.length > 0;
    const rows = follows ? withIdsOf(this.rowsAsRead, grouped, `${++this.layouts}`) : grouped;
    const slots = planSlots(blocksOf(rows), photo, colourAt);
    this.rowsAsRead = rows;
    this.store.setState({ rows: withCorrections(rows, this.corrections), slots });
  }

  private async recognize(
    photo: Photo,
    signal: AbortSignal,
    onPart: (part: Recognition) => void,
  ): Promise<Recognition | undefined> {
    const { source } = this.pair;
    const device = this.state.readByBackend ? undefined : deviceReader;
    const askToSend = (doubtful: boolean) =>
      void this.update(signal, { trouble: { kind: 'needs-backend', doubtful } });
    if (device && !device.reads(source)) return askToSend(false);

    const outcome = await this.operation.gate<Recognition & Partial<DeviceReading>>(
      this.begin('reading', signal),
      (attempt) =>
        device ? device.read(photo, source, signal) : readOnBackend(photo, source, attempt, onPart),
    );
    const reading = this.resultOf(outcome, signal);
    return reading?.doubtful && !this.trustsDevice ? askToSend(true) : reading;
  }

  private async translate(signal: AbortSignal) {
    const { result } = this.state;
    // A few blocks alone are too little to detect from, so they keep the whole photo's language.
    const known = this.pair.source === AUTO && result && !result.unchanged;
    const pair = known ? { ...this.pair, source: result.sourceLang } : this.pair;
    this.resultOf(await this.translateRest(pair, 'translating', signal), signal);
  }

  private async translatePart(stage: Stage, signal: AbortSignal) {
    const outcome = await this.translateRest(this.pair, stage, signal);
    if (outcome.status === 'done') this.partLanguages.add(outcome.result.sourceLang);
    return outcome;
  }

  private async translateLastPart(signal: AbortSignal) {
    const outcome = await this.translatePart('translating', signal);
    if (signal.aborted) return;
    const kind = outcome.status === 'failed' && outcome.problem.kind;
    // A part can mislead detection, so the whole photo decides.
    if (this.partLanguages.size > 1 || kind === 'unclear' || kind === 'unsupported') {
      this.update(signal, UNTRANSLATED);
      return this.translate(signal);
    }
    this.resultOf(outcome, signal);
    // A last part with nothing to translate saves nothing itself.
    const { rows, translations, result } = this.state;
    const texts = photoTexts(rows, ({ block }) => translations[block.id]?.text);
    if (result) this.operation.save(result, texts);
  }

  private async translateRest(pair: PairChoice, stage: Stage, signal: AbortSignal) {
    if (signal.aborted) return { status: 'dropped' } as const;
    return translateRows(this.operation, this.state, pair, this.begin(stage, signal), (change) =>
      this.update(signal, change),
    );
  }
}
