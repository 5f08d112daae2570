import type { Ack, ClientEvents, ServerEvents } from '@dpr/domain/wire/events';
import { io, type Socket } from 'socket.io-client';
import { useConnection } from '@/stores/connection';
import { endSession } from '@/stores/session';
import { serverUrl } from './device';
import { ApiError, noAnswer } from './errors';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

const ACK_TIMEOUT_MS = 8000;
const LONGEST_BACKOFF_MS = 5000;

let current: AppSocket | null = null;
let retry: ReturnType<typeof setTimeout> | undefined;

export function openSocket(token: string): AppSocket {
  const socket: AppSocket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: ACK_TIMEOUT_MS,
    reconnectionDelay: 500,
    reconnectionDelayMax: LONGEST_BACKOFF_MS,
  });
  const goOffline = (): void => {
    useConnection.setState({ status: 'offline' });
    // Socket.IO gives up when the server turned it away. The next try tells whether that is final.
    if (!socket.active) retry = setTimeout(() => socket.connect(), LONGEST_BACKOFF_MS / 2);
  };
  socket.on('connect', () => useConnection.setState({ status: 'online' }));
  socket.on('disconnect', goOffline);
  socket.on('connect_error', (error: Error & { data?: { code?: string } }) => {
    if (error.data?.code === 'unauthorized') void endSession({ expired: true });
    else goOffline();
  });
  current = socket;
  return socket;
}

export function closeSocket(): void {
  clearTimeout(retry);
  current?.removeAllListeners().disconnect();
  current = null;
  useConnection.setState({ status: 'connecting' });
}

/** Skips what is left of the backoff, for when the network has probably come back. */
export function reconnectNow(): void {
  if (useConnection.getState().status === 'offline') current?.disconnect().connect();
}

type Payload<Event extends keyof ClientEvents> = Parameters<ClientEvents[Event]>[0];
type Reply<Event extends keyof ClientEvents> = Parameters<Parameters<ClientEvents[Event]>[1]>[0];

/** Rejects with an `ApiError`. Never buffers: an Accept replayed minutes later would be wrong. */
export async function emit<Event extends keyof ClientEvents>(
  event: Event,
  payload: Payload<Event>,
): Promise<Extract<Reply<Event>, { ok: true }>> {
  const socket: Socket | null = current;
  if (!socket?.connected) throw noAnswer();
  const reply: Ack | null = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck<string>(event, payload)
    .catch(() => null);
  if (!reply) {
    // A dead link looks open until the next heartbeat is missed.
    if (socket.connected) socket.io.engine.close();
    throw noAnswer();
  }
  if (!reply.ok) throw new ApiError(reply.code, reply.message);
  return reply as Extract<Reply<Event>, { ok: true }>;
}
