import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A loopback server that records requests. When `respond` returns null it never replies. */
export async function startHttpStub(respond) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = { url: incoming.url, headers: incoming.headers, body: await buffer(incoming) };
    requests.push(request);
    const response = respond(request);
    if (response === null) return;
    outgoing
      .writeHead(response.status ?? 200)
      .end(response.bytes ?? JSON.stringify(response.json ?? {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
