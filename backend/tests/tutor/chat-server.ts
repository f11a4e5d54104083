import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A chat completions server on loopback. `answer(body, write)` gives the finish reason. */
export async function startChatServer(answer) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    const { url: path, headers } = request;
    const closed = once(response, 'close');
    requests.push({ path, authorization: headers.authorization, closed, ...body });
    const event = (choice) => response.write(`data: ${JSON.stringify({ choices: [choice] })}\n\n`);
    response.setHeader('Content-Type', 'text/event-stream');
    try {
      const reason = await answer(body, (content) =>
        event({ delta: { content }, finish_reason: null }),
      );
      event({ delta: {}, finish_reason: reason ?? 'stop' });
      response.end('data: [DONE]\n\n');
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
