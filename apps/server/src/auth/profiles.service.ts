import { Database, profiles, violates, type Connection } from '@dpr/db';
import type { Profile, ProfileEdit } from '@dpr/domain/wire/account';
import { Injectable } from '@nestjs/common';
import { eq, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { signedOut } from './sessions.service.js';

type ProfileRow = typeof profiles.$inferSelect;
type NewProfile = Pick<ProfileRow, 'role' | 'email' | 'name' | 'phone' | 'password_hash'>;

/** Matches as the unique index does, for addresses that an operator typed in SQL. */
export const hasEmail = (email: string): SQL => sql`lower(btrim(${profiles.email})) = ${email}`;

export function toProfile(row: ProfileRow | undefined): Profile {
  if (!row?.email) throw signedOut();
  const { id, role, email, name, phone, rating_avg, rating_count } = row;
  return {
    id,
    role,
    email,
    name,
    phone,
    rating_avg,
    rating_count,
    created_at: row.created_at.toISOString(),
  };
}

@Injectable()
export class ProfilesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async create(db: Connection, profile: NewProfile): Promise<Profile> {
    try {
      const created_at = new Date(this.clock.now());
      const [row] = await db
        .insert(profiles)
        .values({ ...profile, created_at })
        .returning();
      return toProfile(row);
    } catch (error) {
      if (!violates(error, 'profiles_email')) throw error;
      throw new Refusal('email_taken', 'An account with this e-mail address already exists.');
    }
  }

  async find(id: string): Promise<Profile> {
    const [row] = await this.database.use((db) =>
      db.select().from(profiles).where(eq(profiles.id, id)),
    );
    return toProfile(row);
  }

  async edit(id: string, changes: ProfileEdit & { push_token?: string | null }): Promise<Profile> {
    if (Object.keys(changes).length === 0) return this.find(id);
    const [row] = await this.database.use((db) =>
      db
        .update(profiles)
        .set(changes)
        .where(sql`${profiles.id} = ${id} and deleted_at is null`)
        .returning(),
    );
    return toProfile(row);
  }
}
