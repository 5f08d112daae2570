import { rename, rm, writeFile } from 'node:fs/promises';
import { backUp, Database, databaseErrorOf, vehicles } from '@dpr/db';
import { isOutsideZone } from '@dpr/domain/geozone';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { AuthService } from '../auth/auth.service.js';
import { generatePassword, hashPassword } from '../auth/passwords.js';
import { ProfilesService } from '../auth/profiles.service.js';
import type { PackedCity } from '../city/packed-city.js';
import { readGeozone } from '../city/read-geozone.js';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { validate } from '../common/validation.js';
import { VouchersService } from '../payments/vouchers.service.js';
import { CityService } from '../places/city.service.js';
import { TariffsService } from '../pricing/tariffs.service.js';
import { ServiceAreaService } from '../service-area/service-area.service.js';
import * as schemas from './arguments.js';
import { DeskService } from './desk.service.js';
import { runSql } from './run-sql.js';

type Command = (args: object) => Promise<string>;

const separated = (name: string, by: string): string =>
  name.replace(/[A-Z]/g, (letter) => by + letter.toLowerCase());

/** A field as it was typed on the command line: `perKm` is `per-km`. */
const optionName = (field: string): string => separated(field, '-');

const command =
  <Args>(schema: z.ZodType<Args>, run: (args: Args) => Promise<string>): Command =>
  (args) =>
    run(validate(schema, args, optionName));

/** What each `dpr` command does. Each gives the text to print. */
@Injectable()
export class OperatorService {
  private readonly commands: Record<string, Command> = {
    'driver add': command(schemas.driverArguments, (driver) => this.addDriver(driver)),
    'tariff set': command(schemas.tariffArguments, (changes) => this.setTariff(changes)),
    'voucher add': command(schemas.voucherArguments, (voucher) => this.addVoucher(voucher)),
    'geozone set': command(schemas.fileArguments, ({ file }) => this.setGeozone(file)),
    'city import': (city) => this.replaceCity(city as PackedCity),
    'payments check': () => this.desk.check(),
    'payments settle': command(schemas.settleArguments, ({ ride, fare, reason }) =>
      this.desk.settle(ride, fare, reason),
    ),
    'payments refund': command(schemas.rideArguments, ({ ride }) => this.desk.refund(ride)),
    'ride end': command(schemas.rideArguments, ({ ride }) => this.desk.endRide(ride)),
    'password reset': command(
      schemas.emailArguments,
      async ({ email }) => `password: ${await this.auth.resetPassword(email)}`,
    ),
    sql: command(schemas.sqlArguments, ({ statement }) => runSql(this.database, statement)),
    backup: command(schemas.fileArguments, ({ file }) => this.backUp(file)),
  };

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly auth: AuthService,
    private readonly profiles: ProfilesService,
    private readonly tariffs: TariffsService,
    private readonly vouchers: VouchersService,
    private readonly area: ServiceAreaService,
    private readonly city: CityService,
    private readonly desk: DeskService,
  ) {}

  async run(name: string, args: object = {}): Promise<string> {
    const run = this.commands[name];
    if (!run) throw new Refusal('not_found', `There is no command "${name}".`);
    try {
      return await run(args);
    } catch (error) {
      throw databaseErrorOf(error) ?? error;
    }
  }

  private async addDriver({
    email,
    name,
    phone,
    unit,
    ...vehicle
  }: z.infer<typeof schemas.driverArguments>): Promise<string> {
    const password = generatePassword();
    const password_hash = await hashPassword(password);
    await this.database.transaction(async (db) => {
      const { id } = await this.profiles.create(db, {
        role: 'driver',
        email,
        name,
        phone,
        password_hash,
      });
      await db.insert(vehicles).values({ ...vehicle, driver_id: id, unit_number: unit || null });
    });
    return `Added driver ${email}.\npassword: ${password}`;
  }

  private async setTariff(args: z.infer<typeof schemas.tariffArguments>): Promise<string> {
    const tariff = await this.tariffs.change(
      Object.fromEntries(
        Object.entries(args).map(([flag, value]) => [separated(flag, '_'), value]),
      ),
    );
    return Object.entries(tariff)
      .filter(([name]) => name !== 'id')
      .map(([name, value]) => `${name}: ${value}`)
      .join('\n');
  }

  private async addVoucher({
    code,
    amount,
    expires,
  }: z.infer<typeof schemas.voucherArguments>): Promise<string> {
    await this.vouchers.issue({ code, amount, expires_at: expires });
    const warning =
      expires.getTime() <= this.clock.now()
        ? '\nWarning: that time is past, so it has already expired.'
        : '';
    return `Issued voucher ${code} for ${amount}, until ${expires.toISOString()}.${warning}`;
  }

  private async setGeozone(file: string): Promise<string> {
    const center = await this.city.center();
    const geozone = await readGeozone(file, center);
    await this.area.setGeozone(geozone);
    const warning = isOutsideZone(center, geozone)
      ? "\nWarning: the city's centre lies outside it, so stops there carry the out-of-zone fee."
      : '';
    return `The geozone is set.${warning}`;
  }

  private async replaceCity(city: PackedCity): Promise<string> {
    await this.city.replace(city);
    const { streets, addresses, places } = city.counts;
    return `Imported ${streets} streets, ${addresses} addresses and ${places} places.\nThe geozone is unchanged: replace it with "dpr geozone set".`;
  }

  private async backUp(file: string): Promise<string> {
    const draft = `${file}.partial`;
    const archive = await backUp(this.database);
    await writeFile(draft, archive.stream(), { mode: 0o600, flush: true })
      .then(() => rename(draft, file))
      .catch(async (error: Error) => {
        await rm(draft, { force: true });
        throw new Error(`${file} could not be written: ${error.message}`);
      });
    return `Backed up to ${file}.`;
  }
}
