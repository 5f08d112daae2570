import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { cities, Database, statement } from '@dpr/db';
import type { LatLng } from '@dpr/domain/geo';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { desc, lt } from 'drizzle-orm';
import type { PackedCity } from '../city/packed-city.js';
import { Background } from '../common/background.js';
import { BUNDLED_CITY_DIR } from '../paths.js';
import { Gazetteer } from './gazetteer.js';

export interface City {
  gazetteer: Gazetteer;
  /** Gzipped, as it is stored and sent. */
  baseMap: Buffer;
  baseMapTag: string;
}

const newestCity = statement((db) =>
  db
    .select({ id: cities.id, lat: cities.center_lat, lng: cities.center_lng })
    .from(cities)
    .orderBy(desc(cities.id))
    .limit(1),
);

const readBundled = (name: string): Buffer => readFileSync(join(BUNDLED_CITY_DIR, name));

@Injectable()
export class CityService implements OnModuleInit {
  private readonly bundledCenter = JSON.parse(readBundled('center.json').toString()) as LatLng;
  /** With no `id`, it is the bundled city. */
  private held?: { id?: number; city: Promise<City> };

  constructor(
    private readonly database: Database,
    private readonly background: Background,
  ) {}

  /** A city that cannot be read must not stop rides, or the import that would mend it. */
  onModuleInit(): Promise<void> {
    return this.background.attempt('load the city', () => this.current());
  }

  async center(): Promise<LatLng> {
    const [row] = await this.database.use(newestCity);
    return row ? { lat: row.lat, lng: row.lng } : this.bundledCenter;
  }

  /** Asks the database each time, so an import through any server applies at once. */
  async current(): Promise<City> {
    const [row] = await this.database.use(newestCity);
    if (!this.held || this.held.id !== row?.id) {
      const city = this.load();
      this.held = { id: row?.id, city };
      city.catch(() => (this.held = undefined));
    }
    return this.held.city;
  }

  async replace({ center, gazetteer, baseMap }: PackedCity): Promise<void> {
    await this.database.transaction(async (db) => {
      const [added] = await db
        .insert(cities)
        .values({
          center_lat: center.lat,
          center_lng: center.lng,
          gazetteer: Buffer.from(gazetteer, 'base64'),
          base_map: Buffer.from(baseMap, 'base64'),
        })
        .returning({ id: cities.id });
      if (added) await db.delete(cities).where(lt(cities.id, added.id));
    });
  }

  private async load(): Promise<City> {
    const [row] = await this.database.use((db) =>
      db.select().from(cities).orderBy(desc(cities.id)).limit(1),
    );
    const baseMap = row?.base_map ?? readBundled('base-map.json.gz');
    return {
      gazetteer: new Gazetteer(row?.gazetteer ?? readBundled('gazetteer.json.gz')),
      baseMap,
      baseMapTag: `W/"${createHash('sha256').update(baseMap).digest('base64url')}"`,
    };
  }
}
