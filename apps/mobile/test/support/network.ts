import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** The phone's way to the server: a relay on loopback that a test can cut. */
export async function startNetwork() {
  const { hostname, port } = new URL(process.env.TEST_SERVER_URL!);
  const open = new Set<Socket>();
  let signal = true;
  let loseAnswerTo: string | null = null;

  const relay = createServer((phone) => {
    if (!signal) return void phone.destroy();
    const server = connect(Number(port), hostname);
    let doomed = false;
    phone.on('data', (bytes) => {
      if (loseAnswerTo && bytes.includes(loseAnswerTo))
        [doomed, signal, loseAnswerTo] = [true, false, null];
      server.write(bytes);
    });
    server.on('data', (bytes) => (doomed ? network.cut() : signal && phone.write(bytes)));
    for (const socket of [phone, server]) {
      open.add(socket);
      socket.on('error', () => undefined);
      socket.on('close', () => {
        open.delete(socket);
        phone.end();
        server.end();
      });
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const network = {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut() {
      signal = false;
      for (const socket of open) socket.destroy();
    },
    restore: () => void (signal = true),
    /** The next request with this text reaches the server, and the signal dies before its answer. */
    cutAfter: (text: string) => void (loseAnswerTo = text),
    close() {
      network.cut();
      relay.close();
    },
  };
  return network;
}
