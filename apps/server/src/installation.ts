import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { geozones, installation, profiles, type Database } from '@dpr/db';
import { geozoneSchema } from '@dpr/domain/wire/area';
import { Refusal } from './common/refusal.js';
import { BUNDLED_CITY_DIR } from './paths.js';

export type Mode = 'demo' | 'serve';

/** Gives a new database its geozone, and keeps demo data and real data apart. */
export function prepareInstallation(database: Database, mode: Mode | undefined): Promise<void> {
  return database.transaction(async (db) => {
    if ((await db.insert(installation).values({}).onConflictDoNothing()).rowCount) {
      const bundled = await readFile(join(BUNDLED_CITY_DIR, 'geozone.json'), 'utf8');
      await db.insert(geozones).values({ polygon: geozoneSchema.parse(JSON.parse(bundled)) });
    }
    if (!mode) return;
    const [row] = await db.select().from(installation).for('update');
    const hasAccounts = (await db.select({ id: profiles.id }).from(profiles).limit(1)).length > 0;
    const held = row?.mode ?? (hasAccounts ? 'serve' : mode);
    if (held !== mode) {
      const kind = held === 'demo' ? 'demo' : 'real';
      throw new Refusal(
        'wrong_state',
        `This database holds ${kind} data. Give "dpr ${mode}" another DATA_DIR or DATABASE_URL.`,
      );
    }
    await db.update(installation).set({ mode });
  });
}
