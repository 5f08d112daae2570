#!/usr/bin/env node
import { resolve } from 'node:path';
import { Command } from 'commander';
import { describeApi, operate, restoreBackup, serve } from './cli/actions.js';

const dpr = new Command('dpr')
  .description('Runs and operates a ride-hailing service.')
  .showHelpAfterError();
dpr.addHelpText(
  'after',
  `
Settings, from the environment:
  PORT, HOST       Where to listen (3000, 127.0.0.1)
  DATA_DIR         The embedded database's folder (data/real, or data/demo for the demo)
  DATABASE_URL     PostgreSQL, in place of the embedded database
  TRUST_PROXY      Your proxies' addresses, separated by commas
  CHECKOUT=local   Offer simulated cards, which move no money
  LOG_LEVEL        silent, error, warn, info or debug (info)`,
);

const group = (name: string, about: string): Command => dpr.command(name).description(about);
const run = async (name: string, args: object = {}): Promise<void> =>
  console.log(await operate(name, args));

group('demo', 'Run with demo accounts and two phone previews at /demo').action(() => serve('demo'));
group('serve', 'Run the server and the web app for real use').action(() => serve('serve'));

group('driver', 'Add drivers')
  .command('add')
  .description('Create a driver and a vehicle, and print a password')
  .requiredOption('--email <address>', 'what the driver signs in with')
  .requiredOption('--name <name>', 'shown to passengers')
  .requiredOption('--phone <number>', 'such as "+598 99 123 456"')
  .requiredOption('--make <make>', 'the vehicle brand, such as Toyota')
  .requiredOption('--model <model>', 'such as Corolla')
  .requiredOption('--plate <plate>', 'as it reads on the vehicle')
  .option('--unit <number>', 'the number painted on the vehicle')
  .action((options: object) => run('driver add', options));

group('tariff', 'Change the tariff')
  .command('set')
  .description('Change the values given, and print the tariff')
  .option('--currency <code>', 'an ISO code, such as EUR')
  .option('--base-fare <amount>', 'charged on every ride')
  .option('--per-km <amount>', 'for each kilometre metered')
  .option('--per-minute <amount>', 'for each minute metered')
  .option('--out-of-zone-fee <amount>', 'for each stop outside the geozone')
  .option('--minimum-fare <amount>', 'the least that a ride costs')
  .option('--road-factor <number>', 'road distance over straight-line distance, for estimates')
  .option('--speed-kmh <number>', 'average speed, for estimates')
  .action((options: object) => run('tariff set', options));

group('voucher', 'Issue vouchers')
  .command('add')
  .description('Issue a voucher')
  .requiredOption('--code <code>', 'letters and digits; case, spaces and dashes do not matter')
  .requiredOption('--amount <amount>', 'the most that it covers, on one ride')
  .requiredOption(
    '--expires <date-or-time>',
    '2030-12-31 (the end of that day) or 2030-12-31T18:00',
  )
  .action((options: object) => run('voucher add', options));

group('geozone', 'Replace the service zone')
  .command('set <file>')
  .description('Replace the service zone from a GeoJSON file of up to 2 MB')
  .action((file: string) => run('geozone set', { file: resolve(file) }));

group('city', 'Import your city')
  .command('import <file>')
  .description('Replace the places, the map and the centre from an .osm.pbf file of up to 100 MB')
  .action(async (file: string) => {
    const { importCity } = await import('./city/import-city.js');
    await run('city import', await importCity(file, (line) => console.error(line)));
  });

const payments = group('payments', 'Check the books, settle a ride, record a refund');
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
  .description('Record cash taken at the desk; <ride> is an id or a reference, such as R-1001')
  .option('--fare <amount>', 'lower the fare first')
  .option('--reason <text>', 'why it was lowered')
  .action((ride: string, options: object) => run('payments settle', { ride, ...options }));
payments
  .command('refund <ride>')
  .description('Record that excess cash was handed back')
  .action((ride: string) => run('payments refund', { ride }));

group('ride', 'End a trip whose phone is gone')
  .command('end <ride>')
  .description('End a trip whose phone is gone, at its last meter entry')
  .action((ride: string) => run('ride end', { ride }));

group('password', 'Reset a password')
  .command('reset <email>')
  .description('Print a new password and sign the account out everywhere')
  .action((email: string) => run('password reset', { email }));

group('meter', 'Meter a recorded GPS trace')
  .command('replay <file>')
  .description('Meter a t_s,lat,lng,accuracy_m trace')
  .action(async (file: string) => {
    const { replayTrace } = await import('./meter/replay-trace.js');
    console.log(JSON.stringify(await replayTrace(file)));
  });

group('sql <statement>', 'Run SQL, and print tab-separated rows')
  // A statement may begin with a comment, which looks like an option.
  .allowUnknownOption()
  .action((statement: string) => run('sql', { statement }));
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
