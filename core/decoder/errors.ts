export type DecoderFault = 'runaway' | 'empty' | 'unsupported' | 'aborted' | 'released';

/** A sentence that was not translated. The message never holds its text. */
export class DecoderError extends Error {
  override readonly name = 'DecoderError';

  constructor(readonly fault: DecoderFault) {
    super(`The sentence was not translated: ${fault}.`);
  }
}
