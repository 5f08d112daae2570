import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { json } from 'node:stream/consumers';

// The embedded database admits one process, so commands reach it through the server that holds it.

export type Operate = (name: string, args?: object) => Promise<string>;

type Reply = { output: string } | { error: string };

const MAX_SOCKET_PATH_BYTES = 100;
const addressFile = (dataDir: string): string => join(dataDir, 'operator-address');

/** Listens on a socket file that only its owner can open. Returns the function that stops it. */
export async function listenForOperator(
  dataDir: string,
  operate: Operate,
): Promise<() => Promise<void>> {
  const beside = resolve(dataDir, 'operator.sock');
  const path =
    Buffer.byteLength(beside) <= MAX_SOCKET_PATH_BYTES
      ? beside
      : join(await mkdtemp(join(tmpdir(), 'dpr-')), 'operator.sock');
  await rm(path, { force: true });
  const server = createServer({ allowHalfOpen: true }, (socket) => void answer(socket, operate));
  await once(server.listen(path), 'listening');
  await chmod(path, 0o600);
  await writeFile(addressFile(dataDir), path, { mode: 0o600 });
  return async () => {
    await rm(addressFile(dataDir), { force: true });
    await once(server.close(), 'close');
    if (path !== beside) await rm(dirname(path), { recursive: true, force: true });
  };
}

async function answer(socket: Socket, operate: Operate): Promise<void> {
  // A command whose sender has gone has nobody to tell.
  socket.on('error', () => undefined);
  let reply: Reply;
  try {
    const { name, args } = (await json(socket.iterator({ destroyOnReturn: false }))) as {
      name: string;
      args: object;
    };
    reply = { output: await operate(name, args) };
  } catch (error) {
    reply = { error: error instanceof Error ? error.message : String(error) };
  }
  socket.end(JSON.stringify(reply));
}

/** Resolves to undefined when no server is listening. */
export async function askRunningServer(
  dataDir: string,
  name: string,
  args: object,
): Promise<string | undefined> {
  let socket: Socket;
  try {
    socket = connect(await readFile(addressFile(dataDir), 'utf8'));
    await once(socket, 'connect');
  } catch {
    return undefined;
  }
  const reply = (await json(socket.end(JSON.stringify({ name, args })))) as Reply;
  if ('error' in reply) throw new Error(reply.error);
  return reply.output;
}
