import type { Role } from '@dpr/domain/wire/account';
import { draftAccount } from './accounts.js';
import { Client } from './client.js';

/** Makes a server's users, each signed in and with an open socket. */
export abstract class People {
  url = '';
  private readonly clients: Client[] = [];

  abstract sql(statement: string): Promise<unknown>;

  /** With no token, a visitor who has not signed in. */
  client(token?: string, id?: string) {
    const client = new Client(this, token, id);
    this.clients.push(client);
    return client;
  }

  passenger() {
    return this.account('passenger');
  }

  /** Has a vehicle, and is offline. */
  driver() {
    return this.account('driver');
  }

  protected disconnectAll() {
    for (const client of this.clients.splice(0)) client.disconnect();
  }

  private async account(role: Role) {
    const { id, token, statement } = draftAccount(role);
    await this.sql(statement);
    return this.client(token, id).connect();
  }
}
