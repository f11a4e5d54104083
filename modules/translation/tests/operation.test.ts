import { http, HttpResponse } from 'msw';
import { allowance } from '@/modules/entitlement';
import { mockBackend } from '@/tests/msw/backend';
import { Operation } from '..';

const { server, usage } = mockBackend();

test('a photo that is left after its first block is counted, and stays free while open', async () => {
  allowance.noteOnline('earlier', { ...usage(), count: 19 }, true);
  const firstBlock = `${JSON.stringify({ part: { id: '1', text: 'Sopa' } })}\n`;
  server.use(http.post('*/translate/blocks', () => new HttpResponse(firstBlock)));
  const photo = new Operation('photo');
  const leave = new AbortController();
  const outcome = await photo.translateBlocks(
    [{ id: '1', text: 'Soup' }],
    { source: 'en', target: 'es' },
    {
      signal: leave.signal,
      onBlock: () => leave.abort(),
      describe: () => ({ sourceText: 'Soup', translatedText: 'Sopa' }),
    },
  );
  expect(outcome.status).toBe('dropped');
  expect([allowance.permits(photo.id), allowance.permits('another')]).toEqual([true, false]);
});
