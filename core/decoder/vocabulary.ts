import 'unicode-segmenter/intl-polyfill';
import { Tokenizer } from '@huggingface/tokenizers';

const UNKNOWN = '<unk>';
/** Stands in decoded text where the model wrote its unknown token. */
export const GAP = '\uFFFD';
const WORD_START = '▁';
/** Pieces that steer a model: `</s>`, `<extra_id_0>`, `>>spa<<`, `__es__`. */
const CONTROL = /^(<\/?\w+>|>>\w+<<|__[a-z]{2,3}__)$/;

export interface TokenizerFile {
  model: { type: string; vocab: [piece: string, score: number][]; unk_id?: number };
}

/** Text to a model's pieces and back. Nothing that a user types becomes a control token. */
export class Vocabulary {
  readonly unknownId: number;
  private readonly tokenizer: Tokenizer;
  /** Such a model matches any piece of its vocabulary in the text, control tokens too. */
  private readonly unigram: boolean;

  constructor(tokenizerJson: string) {
    const file = JSON.parse(tokenizerJson) as TokenizerFile;
    this.unigram = file.model.type === 'Unigram';
    // The opus-mt conversions all name piece 2 as the unknown one, which is really a common mark.
    if (this.unigram) {
      file.model.unk_id = file.model.vocab.findIndex(([piece]) => piece === UNKNOWN);
    }
    this.tokenizer = new Tokenizer(file, {});
    this.unknownId = this.idOf(UNKNOWN)!;
  }

  idOf(piece: string): number | undefined {
    return this.tokenizer.token_to_id(piece);
  }

  encode(text: string): number[] {
    const { normalizer, pre_tokenizer, model } = this.tokenizer;
    const normalized = normalizer ? normalizer(text) : text;
    return model!(pre_tokenizer ? pre_tokenizer(normalized) : [normalized])
      .flatMap((piece) => (this.unigram && CONTROL.test(piece) ? [...piece] : [piece]))
      .map((piece) => this.idOf(piece) ?? this.unknownId);
  }

  decode(ids: number[]): string {
    const pieces = ids.map((id) => {
      const piece = this.tokenizer.id_to_token(id) ?? '';
      if (piece === UNKNOWN) return GAP;
      return CONTROL.test(piece) ? '' : piece;
    });
    return pieces.join('').split(WORD_START).filter(Boolean).join(' ');
  }
}
