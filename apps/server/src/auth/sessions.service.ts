import { hash, randomBytes } from 'node:crypto';
import {
  Database,
  lookup,
  parameter,
  profiles,
  sessions,
  statement,
  type Connection,
  type Lookup,
} from '@dpr/db';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../common/endpoint.js';
import { Refusal } from '../common/refusal.js';

const selectOwners = statement((db) =>
  db
    .select({ id: profiles.id, role: profiles.role, session: sessions.token_hash })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profile_id))
    .where(and(sql`token_hash = any(${parameter('keys')})`, isNull(profiles.deleted_at))),
);

export const hashToken = (token: string): string => hash('sha256', token);

export const signedOut = (): Refusal => new Refusal('unauthorized', 'Sign in to continue.');

/** Tokens are random and stored hashed, so a copy of the database signs nobody in. */
@Injectable()
export class SessionsService {
  private readonly ownerOf: Lookup<Caller>;

  constructor(private readonly database: Database) {
    this.ownerOf = lookup(database, selectOwners, 'session');
  }

  async open(db: Connection, profileId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await db.insert(sessions).values({ token_hash: hashToken(token), profile_id: profileId });
    return token;
  }

  async identify(token: unknown): Promise<Caller> {
    if (typeof token !== 'string') throw signedOut();
    const owner = await this.ownerOf(hashToken(token));
    if (!owner) throw signedOut();
    return owner;
  }

  async close(session: string): Promise<void> {
    await this.database.use((db) => db.delete(sessions).where(eq(sessions.token_hash, session)));
  }

  async closeAll(db: Connection, profileId: string): Promise<void> {
    await db.delete(sessions).where(eq(sessions.profile_id, profileId));
  }
}
