import { Database, statement, tariffs } from '@dpr/db';
import type { Tariff } from '@dpr/domain/wire/fare';
import { Injectable } from '@nestjs/common';
import { desc, eq } from 'drizzle-orm';

export type TariffRow = typeof tariffs.$inferSelect;

const selectNewest = statement((db) =>
  db.select().from(tariffs).orderBy(desc(tariffs.id)).limit(1),
);

export function toTariff(row: TariffRow): Tariff {
  const { currency, base_fare, per_km, per_minute, out_of_zone_fee, minimum_fare } = row;
  return { currency, base_fare, per_km, per_minute, out_of_zone_fee, minimum_fare };
}

/** Read afresh each time, so an operator's edit applies to the next request. */
@Injectable()
export class TariffsService {
  constructor(private readonly database: Database) {}

  async current(): Promise<TariffRow> {
    const [tariff] = await this.database.use(selectNewest);
    if (!tariff) throw new Error('The tariffs table is empty. Insert a row.');
    return tariff;
  }

  async change(changes: Partial<Omit<TariffRow, 'id'>>): Promise<TariffRow> {
    if (Object.keys(changes).length > 0) {
      const { id } = await this.current();
      await this.database.use((db) => db.update(tariffs).set(changes).where(eq(tariffs.id, id)));
    }
    return this.current();
  }
}
