import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface GorushMessage {
  tokens: string[];
  title: string;
  message: string;
}

export interface TestPushGateway {
  url: string;
  /** One entry for each token that a message reached. */
  deliveries: (GorushMessage & { token: string })[];
  /** The error that APNs or FCM answers for a token. */
  tokenErrors: Map<string, string>;
  isDown: boolean;
  stop(): Promise<void>;
}

/** A loopback server that answers as Gorush does with `core.sync` and `log.hide_token` on. */
export async function startPushGateway(): Promise<TestPushGateway> {
  const server = createServer(async (request, response) => {
    if (gateway.isDown) return response.writeHead(503).end();
    const { notifications } = (await json(request)) as { notifications: GorushMessage[] };
    const logs = [];
    for (const message of notifications) {
      for (const token of message.tokens) {
        const error = gateway.tokenErrors.get(token);
        const maskedToken = token.replace(/^.{1,10}|.{1,10}$/g, (part) => '*'.repeat(part.length));
        if (error) logs.push({ type: 'failed-push', token: maskedToken, error });
        else gateway.deliveries.push({ ...message, token });
      }
    }
    return response.end(JSON.stringify({ counts: notifications.length, logs, success: 'ok' }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const gateway: TestPushGateway = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/push`,
    deliveries: [],
    tokenErrors: new Map(),
    isDown: false,
    async stop() {
      await once(server.close(), 'close');
    },
  };
  return gateway;
}
