import type { ErrorBody } from '@dpr/domain/wire/errors';
import type { Ack, ClientEvents, ServerEvents } from '@dpr/domain/wire/events';
import type { Ride } from '@dpr/domain/wire/ride';
import { io, type Socket } from 'socket.io-client';
import { expect } from 'vitest';

type Payload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];

/** One user's phone. It reads `server.url` on each call, so it follows a restarted server. */
export class Client {
  socket: Socket | undefined;
  private readonly log: { name: string; payload: unknown }[] = [];

  constructor(
    private readonly server: { url: string },
    readonly token?: string,
    readonly id = '',
  ) {}

  /** Resolves with any answer, refusals included. */
  async request<Body = Ride>(method: string, path: string, body?: unknown) {
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: body === undefined ? null : JSON.stringify(body),
    });
    const { status, headers } = response;
    return { status, headers, body: (await response.json()) as Body & Partial<ErrorBody> };
  }

  /** Resolves with the body, and throws on a refusal. */
  async call<Body = Ride>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.request<Body>(method, path, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
  }

  get<Body = Ride>(path: string) {
    return this.call<Body>('GET', path);
  }

  post<Body = Ride>(path: string, body: unknown = {}) {
    return this.call<Body>('POST', path, body);
  }

  /** The outcome in short: "200", or "409 wrong_state". */
  async outcome(method: string, path: string, body?: unknown) {
    const answer = await this.request(method, path, body);
    return answer.status < 300 ? String(answer.status) : `${answer.status} ${answer.body.code}`;
  }

  async connect() {
    this.disconnect();
    const socket = (this.socket = io(this.server.url, {
      auth: { token: this.token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    }));
    socket.onAny((name, payload) => this.log.push({ name, payload }));
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return this;
  }

  disconnect() {
    this.socket?.disconnect();
  }

  emit<Result = { ride: Ride }>(name: keyof ClientEvents, payload: unknown): Promise<Ack<Result>> {
    return this.socket!.emitWithAck(name, payload);
  }

  /** Every such event so far, oldest first. */
  received<Name extends keyof ServerEvents>(name: Name) {
    return this.log
      .filter((event) => event.name === name)
      .map((event) => event.payload as Payload<Name>);
  }

  /** The first such event that matches, whether it has come already or is still to come. */
  async waitFor<Name extends keyof ServerEvents>(
    name: Name,
    matches: (payload: Payload<Name>) => boolean = () => true,
  ) {
    const find = () => this.received(name).find(matches);
    if (!find()) await expect.poll(find, { message: `No ${name} came` }).toBeDefined();
    return find()!;
  }
}
