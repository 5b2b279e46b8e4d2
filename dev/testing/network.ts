import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A loopback TCP proxy to the server in `targetUrl`, with which a test cuts and restores the link. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort), noDelay: true };
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (clientSocket) => {
    const targetSocket = connect(target);
    for (const socket of [clientSocket, targetSocket]) {
      sockets.add(socket);
      socket.on('error', () => [clientSocket, targetSocket].forEach((end) => end.destroy()));
      socket.on('close', () => sockets.delete(socket));
    }
    clientSocket.pipe(targetSocket).pipe(clientSocket);
  });
  const port = await findFreePort();
  url.host = `127.0.0.1:${port}`;

  const restoreLink = () => once(server.listen(port, '127.0.0.1'), 'listening');
  await restoreLink();
  return {
    url: url.href,
    restoreLink,
    cutLink() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
