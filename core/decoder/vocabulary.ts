import 'unicode-segmenter/intl-polyfill';
import { Tokenizer } from '@huggingface/tokenizers';

export const UNKNOWN = '<unk>';
const WORD_START = '▁';
/** Pieces that steer a model: `</s>`, `<extra_id_0>`, `>>spa<<`, `__es__`. */
const CONTROL = /^(<\/?\w+>|>>\w+<<|__[a-z]{2,3}__)$/;

interface TokenizerFile {
  model: { type: string; vocab: [piece: string, score: number][]; unk_id?: number };
}

/** Text to a model's pieces and back. Nothing that a user types becomes a control token. */
export class Vocabulary {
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
  }

  idOf(piece: string): number | undefined {
    return this.tokenizer.token_to_id(piece);
  }

  /** Characters that the model does not know come back as pieces with no id. */
  split(text: string): string[] {
    const { normalizer, pre_tokenizer, model } = this.tokenizer;
    const normalized = normalizer ? normalizer(text) : text;
    return model!(pre_tokenizer ? pre_tokenizer(normalized) : [normalized]).flatMap((piece) =>
      this.unigram && CONTROL.test(piece) ? [...piece] : [piece],
    );
  }

  knows(character: string): boolean {
    return this.split(character).every(
      (piece) => piece !== UNKNOWN && this.idOf(piece) !== undefined,
    );
  }

  encode(text: string): number[] {
    return this.split(text).map((piece) => this.idOf(piece) ?? this.idOf(UNKNOWN)!);
  }

  /** `unknown` gives the text for each unknown token in turn. */
  decode(ids: number[], unknown: () => string): string {
    const pieces = ids.map((id) => {
      const piece = this.tokenizer.id_to_token(id) ?? '';
      if (piece === UNKNOWN) return unknown();
      return CONTROL.test(piece) ? '' : piece;
    });
    return pieces.join('').split(WORD_START).filter(Boolean).join(' ');
  }
}
