// Usage: node scripts/build.mjs [--out DIR] [--only web|preview|native]
import { spawnSync } from 'node:child_process';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const project = fileURLToPath(new URL('..', import.meta.url));
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const { values } = parseArgs({ options: { out: { type: 'string' }, only: { type: 'string' } } });
const out = path.resolve(values.out ?? path.join(project, 'dist'));

const TARGETS = {
  async web() {
    console.log('Building the web app (about a minute the first time)…');
    await exportApp('web', path.join(out, 'web'), ['--platform', 'web']);
    await precompress(path.join(out, 'web'));
  },
  async preview() {
    console.log('Building the phone preview (about a minute the first time)…');
    const demo = path.join(out, 'demo');
    await rm(demo, { recursive: true, force: true });
    await exportApp('preview', path.join(demo, 'phone'), ['--platform', 'web']);
    await cp(path.join(project, 'demo'), demo, { recursive: true });
    await precompress(demo);
  },
  async native() {
    console.log('Bundling for iOS and Android (about two minutes the first time)…');
    // Expo ships no Hermes compiler for Linux on Arm.
    const bytecode =
      process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    await exportApp('phone', path.join(out, 'native'), [
      '--platform',
      'ios',
      '--platform',
      'android',
      ...bytecode,
    ]);
  },
};

async function exportApp(build, folder, options) {
  await rm(folder, { recursive: true, force: true });
  const { status, stderr } = spawnSync(
    process.execPath,
    [expo, 'export', '--output-dir', folder, ...options],
    {
      cwd: project,
      // Warnings, such as those about Leaflet's unused images, matter only when the export fails.
      stdio: ['ignore', 'inherit', 'pipe'],
      encoding: 'utf8',
      env: {
        ...process.env,
        DPR_BUILD: build,
        DPR_BASE_URL: build === 'preview' ? '/demo/phone' : '',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  if (status === 0) return;
  console.error(stderr);
  process.exit(status ?? 1);
}

async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => /\.(html|js|css|svg|ttf)$/.test(name));
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await Promise.all(
    files.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
    }),
  );
}

if (values.only !== undefined && !Object.hasOwn(TARGETS, values.only)) {
  console.error(
    `Unknown target "${values.only}". Choose from: ${Object.keys(TARGETS).join(', ')}.`,
  );
  process.exit(2);
}
for (const target of values.only ? [values.only] : ['web', 'preview']) await TARGETS[target]();
