#!/usr/bin/env node
import { resolve } from 'node:path';
import { Command } from 'commander';
import { describeApi, operate, restoreBackup, serve } from './cli/actions.js';

const dpr = new Command('dpr')
  .description('Runs and operates a ride-hailing service.')
  .showHelpAfterError();
dpr.addHelpText(
  'after',
  '\nSettings: PORT, HOST, DATA_DIR, DATABASE_URL, CHECKOUT=local, TRUST_PROXY, LOG_LEVEL',
);

const group = (name: string, about: string): Command => dpr.command(name).description(about);
const run = async (name: string, args: object = {}): Promise<void> =>
  console.log(await operate(name, args));

group('demo', 'Run with demo accounts and two phone previews at /demo').action(() => serve('demo'));
group('serve', 'Run the server and the web app for real use').action(() => serve('serve'));

group('driver', 'Drivers')
  .command('add')
  .description('Create a driver and a vehicle, and print a password')
  .requiredOption('--email <address>')
  .requiredOption('--name <name>')
  .requiredOption('--phone <number>')
  .requiredOption('--make <make>')
  .requiredOption('--model <model>')
  .requiredOption('--plate <plate>')
  .option('--unit <number>', 'the number painted on the vehicle')
  .action((options: object) => run('driver add', options));

group('tariff', 'The tariff')
  .command('set')
  .description('Change the values given, and print the tariff')
  .option('--currency <code>')
  .option('--base-fare <amount>')
  .option('--per-km <amount>')
  .option('--per-minute <amount>')
  .option('--out-of-zone-fee <amount>')
  .option('--minimum-fare <amount>')
  .option('--road-factor <number>', 'road distance over straight-line distance, for estimates')
  .option('--speed-kmh <number>', 'average speed, for estimates')
  .action((options: object) => run('tariff set', options));

group('voucher', 'Vouchers')
  .command('add')
  .description('Issue a voucher')
  .requiredOption('--code <code>')
  .requiredOption('--amount <amount>')
  .requiredOption('--expires <date-or-time>')
  .action((options: object) => run('voucher add', options));

group('geozone', 'The service zone')
  .command('set <file>')
  .description('Replace it from a GeoJSON file')
  .action((file: string) => run('geozone set', { file: resolve(file) }));

group('city', 'Places and the base map')
  .command('import <file>')
  .description('Replace them from an .osm.pbf file')
  .action(async (file: string) => {
    const { importCity } = await import('./city/import-city.js');
    await run('city import', await importCity(file, (line) => console.error(line)));
  });

const payments = group('payments', 'Money');
payments
  .command('check')
  .description(
    'List rides that need attention; exit 1 if the books are wrong or a reversal is owed',
  )
  .action(() =>
    run('payments check').catch((error: Error) => {
      console.log(error.message);
      process.exitCode = 1;
    }),
  );
payments
  .command('settle <ride>')
  .description('Record cash taken at the desk')
  .option('--fare <amount>', 'lower the fare first')
  .option('--reason <text>', 'why it was lowered')
  .action((ride: string, options: object) => run('payments settle', { ride, ...options }));
payments
  .command('refund <ride>')
  .description('Record that excess cash was handed back')
  .action((ride: string) => run('payments refund', { ride }));

group('ride', 'Rides')
  .command('end <ride>')
  .description('End a trip whose phone is gone, at its last meter entry')
  .action((ride: string) => run('ride end', { ride }));

group('password', 'Passwords')
  .command('reset <email>')
  .description('Print a new password and sign the account out everywhere')
  .action((email: string) => run('password reset', { email }));

group('meter', 'The meter')
  .command('replay <file>')
  .description('Meter a t_s,lat,lng,accuracy_m trace')
  .action(async (file: string) => {
    const { replayTrace } = await import('./meter/replay-trace.js');
    console.log(JSON.stringify(await replayTrace(file)));
  });

group('sql <statement>', 'Run SQL').action((statement: string) => run('sql', { statement }));
group('backup <file>', 'Back up the embedded database').action((file: string) =>
  run('backup', { file: resolve(file) }),
);
group('restore <file>', 'Restore the embedded database, with the server stopped').action(
  async (file: string) => console.log(await restoreBackup(file)),
);
group('api', 'Print the OpenAPI document').action(async () => console.log(await describeApi()));

try {
  await dpr.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
