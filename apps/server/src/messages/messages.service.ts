import { Database, messages, parameter, statement } from '@dpr/db';
import type { Message } from '@dpr/domain/wire/message';
import type { Ride } from '@dpr/domain/wire/ride';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { Background } from '../common/background.js';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { Events, userRoom } from '../realtime/events.js';
import type { AddressedMessage } from '../rides/ride-change.js';
import { PushService } from './push.service.js';

/** A message still unsent after this long belonged to a server that died. */
const ABANDONED_AFTER_MS = 2000;
const MOST_AT_ONCE = 100;

const selectUnread = statement((db) =>
  db
    .select()
    .from(messages)
    .where(and(eq(messages.profile_id, parameter('id')), isNull(messages.read_at)))
    .orderBy(sql`created_at desc`)
    .limit(MOST_AT_ONCE),
);

const selectAbandoned = statement((db) =>
  db
    .select()
    .from(messages)
    .where(and(isNull(messages.sent_at), lt(messages.created_at, parameter('before'))))
    .orderBy(messages.created_at)
    .limit(MOST_AT_ONCE),
);

const markSent = statement((db) =>
  db
    .update(messages)
    .set({ sent_at: parameter('now') })
    .where(sql`id = any(${parameter('ids')})`),
);

const markRead = statement((db) =>
  db
    .update(messages)
    .set({ read_at: sql`coalesce(read_at, ${parameter('now')})` })
    .where(and(eq(messages.id, parameter('id')), eq(messages.profile_id, parameter('profile_id')))),
);

type MessageRow = typeof messages.$inferSelect;

const toMessage = ({ id, type, ride_id, title, body, created_at }: MessageRow): Message => ({
  id,
  type,
  ride_id,
  title,
  body,
  created_at: created_at.toISOString(),
});

@Injectable()
export class MessagesService {
  private sent: string[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly push: PushService,
    private readonly background: Background,
  ) {}

  /** Sends a stored message through the socket and through `PushService`. */
  deliver({ profile_id, ...message }: AddressedMessage, ride: Ride): void {
    if (message.type === 'driver.arrived' || message.type === 'payment.confirmed') {
      this.events.emit(userRoom(profile_id), message.type, { ride, message });
    }
    this.background.run('push a message', async () => {
      await this.push.send(profile_id, message);
      this.sent.push(message.id);
    });
  }

  /** Notes what has gone out. Losing this note costs only a second copy, so it is done in bulk. */
  async recordSent(): Promise<void> {
    const ids = this.sent;
    if (ids.length === 0) return;
    this.sent = [];
    await this.database.use((db) => markSent(db, { ids, now: new Date(this.clock.now()) }));
  }

  async abandoned(): Promise<AddressedMessage[]> {
    const before = new Date(this.clock.now() - ABANDONED_AFTER_MS);
    const rows = await this.database.use((db) => selectAbandoned(db, { before }));
    return rows.map((row) => ({ ...toMessage(row), profile_id: row.profile_id }));
  }

  /** The newest hundred, oldest first. */
  async unread(profileId: string): Promise<Message[]> {
    const rows = await this.database.use((db) => selectUnread(db, { id: profileId }));
    return rows.reverse().map(toMessage);
  }

  async markRead(profile_id: string, id: string): Promise<void> {
    const now = new Date(this.clock.now());
    const { rowCount } = await this.database.use((db) => markRead(db, { id, profile_id, now }));
    if (!rowCount) throw new Refusal('not_found', 'There is no such message.');
  }
}
