import { Database, profiles } from '@dpr/db';
import type { Login, Session, Signup } from '@dpr/domain/wire/account';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Caller } from '../common/endpoint.js';
import { RateLimit } from '../common/rate-limit.js';
import { Refusal } from '../common/refusal.js';
import { DriversService } from '../drivers/drivers.service.js';
import { Events, sessionRoom, userRoom } from '../realtime/events.js';
import { generatePassword, hashPassword, passwordMatches } from './passwords.js';
import { hasEmail, ProfilesService, toProfile } from './profiles.service.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class AuthService {
  // Many phones share one address, so the limits by address alone are loose.
  private readonly signups = new RateLimit('sign-ups', { count: 120, seconds: 60 });
  private readonly failuresByAddress = new RateLimit('failed sign-ins', {
    count: 120,
    seconds: 60,
  });
  private readonly failuresHere = new RateLimit('failed sign-ins', { count: 10, seconds: 600 });
  private readonly failuresAnywhere = new RateLimit('failed sign-ins', {
    count: 100,
    seconds: 600,
  });

  constructor(
    private readonly database: Database,
    private readonly profiles: ProfilesService,
    private readonly sessions: SessionsService,
    private readonly drivers: DriversService,
    private readonly events: Events,
  ) {}

  async signUp({ password, ...details }: Signup, address: string): Promise<Session> {
    await this.signups.take(address);
    const password_hash = await hashPassword(password);
    return this.database.transaction(async (db) => {
      const profile = await this.profiles.create(db, {
        ...details,
        role: 'passenger',
        password_hash,
      });
      return { token: await this.sessions.open(db, profile.id), profile };
    });
  }

  async signIn({ email, password }: Login, address: string): Promise<Session> {
    const limits = [
      [this.failuresByAddress, address],
      [this.failuresHere, `${address} ${email}`],
      [this.failuresAnywhere, email],
    ] as const;
    // Counted as a failure up front, so that guesses made at once cannot outrun the count.
    for (const [limit, key] of limits) await limit.take(key);
    const [row] = await this.database.use((db) =>
      db.select().from(profiles).where(hasEmail(email)),
    );
    if (!(await passwordMatches(password, row?.password_hash)) || !row || row.deleted_at) {
      throw new Refusal('wrong_credentials', 'The e-mail address or the password is wrong.');
    }
    for (const [limit, key] of limits) await limit.giveBack(key);
    const token = await this.database.use((db) => this.sessions.open(db, row.id));
    return { token, profile: toProfile(row) };
  }

  async signOut(caller: Caller): Promise<void> {
    if (caller.role === 'driver') await this.drivers.goOffline(caller.id);
    await this.profiles.edit(caller.id, { push_token: null });
    await this.sessions.close(caller.session);
    this.events.disconnect(sessionRoom(caller.session));
  }

  /** Returns the new password, and signs the account out everywhere. */
  async resetPassword(email: string): Promise<string> {
    const password = generatePassword();
    const password_hash = await hashPassword(password);
    const id = await this.database.transaction(async (db) => {
      const [row] = await db.select({ id: profiles.id }).from(profiles).where(hasEmail(email));
      if (!row) throw new Refusal('not_found', `No account has the e-mail address ${email}.`);
      await db
        .update(profiles)
        .set({ password_hash, push_token: null })
        .where(eq(profiles.id, row.id));
      await this.sessions.closeAll(db, row.id);
      return row.id;
    });
    this.events.disconnect(userRoom(id));
    await this.drivers.goOffline(id);
    return password;
  }
}
