import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { centred, draw, inColumns } from './drawing';
import { assertReads, ENGINES, useReader } from './support';

const SIGNS = [
  [
    'French',
    'fr',
    'Noto Sans',
    ['Crème brûlée à la vanille', 'Pâté de campagne grillé', 'Fermé le dimanche'],
  ],
  [
    'Chinese',
    'zh-Hans',
    'Noto Sans CJK SC',
    ['欢迎光临本店', '今天供应西红柿炒鸡蛋', '请在门口排队等候'],
  ],
  [
    'Japanese',
    'ja',
    'Noto Sans CJK JP',
    ['本日のおすすめ料理', 'ラーメンとぎょうざ', '入口でお待ちください'],
  ],
  [
    'Korean',
    'ko',
    'Noto Sans CJK KR',
    ['오늘의 추천 메뉴', '신발을 벗고 들어오세요', '화장실은 이층에 있습니다'],
  ],
  ['Hindi', 'hi', 'Noto Sans Devanagari', ['आपका स्वागत है', 'कृपया यहाँ इंतजार करें', 'आज दुकान बंद रहेगी']],
  [
    'Russian',
    'ru',
    'Noto Sans',
    ['Добро пожаловать', 'Пельмени со сметаной', 'Выход через главный зал'],
  ],
  [
    'Greek',
    'el',
    'Noto Sans',
    ['Χωριάτικη σαλάτα', 'Φρέσκο ψάρι της ημέρας', 'Κλειστά την Κυριακή'],
  ],
  ['Thai', 'th', 'Noto Sans Thai', ['ยินดีต้อนรับทุกท่าน', 'กรุณาถอดรองเท้า', 'อาหารทะเลสดทุกวัน']],
  [
    'Arabic',
    'ar',
    'Noto Naskh Arabic',
    ['مرحبا بكم في المطعم', 'ممنوع التدخين هنا', 'مفتوح من الصباح إلى المساء'],
  ],
];
const COLUMNS = ['本日のおすすめ料理', '季節の野菜と魚', 'ご来店ありがとう'];

for (const engine of ENGINES) {
  describe(`Scripts read by ${engine}`, () => {
    const read = useReader(engine);

    for (const [name, code, font, texts] of SIGNS) {
      for (const lang of [code, 'auto']) {
        test(`a sign in ${name}, as ${lang}`, async () => {
          const recognition = await read(await draw(centred(texts, font)), lang);
          assertReads(recognition, texts);
          assert.equal(recognition.rotation, 0);
        });
      }
    }

    for (const lang of ['ja', 'auto']) {
      test(`vertical Japanese gives upright columns, as ${lang}`, async () => {
        const recognition = await read(await draw(inColumns(COLUMNS, 'Noto Sans CJK JP')), lang);
        assertReads(recognition, COLUMNS);
        assert.equal(recognition.rotation, 0);
        for (const { corners } of recognition.lines) {
          const [[left, top], [right], [, bottom]] = corners;
          assert.ok(right > left && bottom - top > 3 * (right - left), String(corners));
        }
      });
    }
  });
}
