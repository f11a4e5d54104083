import { neuralFiles } from '@/backend/engines/neural';
import type { Architecture } from '@/core/decoder/model';
import type { ModelSpec } from './types';

export interface TranslationModel extends ModelSpec {
  architecture: Architecture | 'gguf';
  /** It translates any of its sources into any of its targets. */
  sources: string[];
  targets: string[];
  /** What the memory budget sets aside for it until it has been loaded and measured. */
  memoryMb: number;
}

const codes = (list: string) => list.trim().split(/\s+/);

const opusMt = (source: string, target: string): TranslationModel => ({
  repo: `Xenova/opus-mt-${source}-${target}`,
  family: 'opus-mt',
  askedAbout: 'Xenova/opus-mt-en-es',
  files: neuralFiles('marian'),
  licence: 'Apache-2.0 or CC-BY-4.0',
  architecture: 'marian',
  sources: [source],
  targets: [target],
  memoryMb: 300,
});

// The models from English into Hindi and Japanese exist, and are too poor to use.
const BOTH_WAYS = codes('af ar cs da de es fi fr hu id it nl ru sv uk vi xh zh');
const INTO_ENGLISH_ONLY = codes('et hi ja ko pl th');

export const OPUS_MT: TranslationModel[] = [
  ...BOTH_WAYS.map((language) => opusMt('en', language)),
  ...[...BOTH_WAYS, ...INTO_ENGLISH_ONLY].map((language) => opusMt(language, 'en')),
];

const HY_MT_LANGUAGES = codes(`
  af am ar as az ba be bg bn bo ca ceb ckb cs cy da de el en eo es et eu fa fi fil fr ga gd gl gu
  he hi hr ht hu hy id is it ja jv ka kk km kn ko ku ky lb lo lt lv mg mk ml mn mr ms mt my nb ne
  nl nn or pa pl ps pt ro ru sa sd si sk sl so sq sr su sv sw ta te tg th tk tr tt ug uk ur uz vi
  war yi yue zh zh-Hant`);

export const HY_MT: TranslationModel & { files: [string] } = {
  repo: 'tencent/Hy-MT3-1.8B-GGUF',
  family: 'Hy-MT3',
  files: ['Hy-MT3-1.8B-Q4_K_M.gguf'],
  licence: 'Apache-2.0',
  architecture: 'gguf',
  sources: HY_MT_LANGUAGES,
  targets: HY_MT_LANGUAGES,
  memoryMb: 1_800,
};

// Without ff, lg, ln, ns, ss, tn, wo and yo, which it lists but had very little text to learn from.
const M2M100_LANGUAGES = codes(`
  af am ar ast az ba be bg bn br bs ca ceb cs cy da de el en es et fa fi fil fr fy ga gd gl gu ha
  he hi hr ht hu hy id ig ilo is it ja jv ka kk km kn ko lb lo lt lv mg mk ml mn mr ms my nb ne nl
  oc or pa pl ps pt ro ru sd si sk sl so sq sr su sv sw ta th tr uk ur uz vi xh yi zh zu`);

export const M2M100: TranslationModel = {
  repo: 'Xenova/m2m100_418M',
  family: 'M2M100',
  files: neuralFiles('m2m100'),
  licence: 'MIT',
  architecture: 'm2m100',
  sources: M2M100_LANGUAGES,
  targets: M2M100_LANGUAGES,
  memoryMb: 1_200,
};

export const T5_SMALL: TranslationModel = {
  repo: 'google-t5/t5-small',
  family: 't5-small',
  files: neuralFiles('t5'),
  licence: 'Apache-2.0',
  architecture: 't5',
  sources: ['en'],
  targets: ['de', 'fr', 'ro'],
  memoryMb: 300,
};

const paddle = (part: 'det' | 'rec'): ModelSpec => ({
  repo: `PaddlePaddle/PP-OCRv6_small_${part}_onnx`,
  family: 'PP-OCRv6',
  files: ['inference.onnx', 'inference.yml'],
  licence: 'Apache-2.0',
});

export const PADDLE_DETECTOR = paddle('det');
export const PADDLE_RECOGNIZER = paddle('rec');

export const GEMMA: ModelSpec & { files: [string] } = {
  repo: 'google/gemma-4-E2B-it-qat-q4_0-gguf',
  family: 'Gemma 4',
  files: ['gemma-4-E2B_q4_0-it.gguf'],
  licence: 'Apache-2.0',
};

/** The same two sentences in every language that a model is checked in. Written by a model. */
export const CHECK_SENTENCES: Record<string, [string, string]> = {
  af: ['Waar is die stasie?', 'Die hotel is gesluit.'],
  ar: ['أين المحطة؟', 'الفندق مغلق.'],
  cs: ['Kde je nádraží?', 'Hotel je zavřený.'],
  da: ['Hvor er stationen?', 'Hotellet er lukket.'],
  de: ['Wo ist der Bahnhof?', 'Das Hotel ist geschlossen.'],
  en: ['Where is the station?', 'The hotel is closed.'],
  es: ['¿Dónde está la estación?', 'El hotel está cerrado.'],
  et: ['Kus on jaam?', 'Hotell on suletud.'],
  fi: ['Missä asema on?', 'Hotelli on suljettu.'],
  fr: ['Où est la gare ?', "L'hôtel est fermé."],
  hi: ['स्टेशन कहाँ है?', 'होटल बंद है।'],
  hu: ['Hol van az állomás?', 'A szálloda zárva van.'],
  id: ['Di mana stasiunnya?', 'Hotelnya tutup.'],
  it: ["Dov'è la stazione?", "L'albergo è chiuso."],
  ja: ['駅はどこですか？', 'ホテルは閉まっています。'],
  ko: ['역은 어디에 있습니까?', '호텔은 문을 닫았습니다.'],
  nl: ['Waar is het station?', 'Het hotel is gesloten.'],
  pl: ['Gdzie jest stacja?', 'Hotel jest zamknięty.'],
  ro: ['Unde este gara?', 'Hotelul este închis.'],
  ru: ['Где находится станция?', 'Отель закрыт.'],
  sv: ['Var är stationen?', 'Hotellet är stängt.'],
  th: ['สถานีอยู่ที่ไหน', 'โรงแรมปิดแล้ว'],
  uk: ['Де знаходиться станція?', 'Готель закритий.'],
  vi: ['Nhà ga ở đâu?', 'Khách sạn đã đóng cửa.'],
  xh: ['Siphi isikhululo?', 'Ihotele ivaliwe.'],
  zh: ['车站在哪里？', '酒店关门了。'],
};
