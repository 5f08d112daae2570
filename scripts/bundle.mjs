// Joins the compiled workspaces into dist/dpr.js, since the published package has no workspaces.
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { inRoot, readJson } from './steps.mjs';

const WORKSPACES = ['apps/server', 'packages/db', 'packages/domain'];
const outdir = inRoot('dist');
const { dependencies } = readJson('package.json');

for (const workspace of WORKSPACES) {
  const needed = Object.entries(readJson(`${workspace}/package.json`).dependencies);
  for (const [name, version] of needed) {
    if (name.startsWith('@dpr/') || dependencies[name] === version) continue;
    console.error(`Add "${name}": "${version}" to the root dependencies: ${workspace} needs it.`);
    process.exit(1);
  }
}

/** Modules find their data (migrations, the city, the app) from where they were compiled. */
const keepModuleUrls = {
  name: 'keep-module-urls',
  setup(bundler) {
    bundler.onLoad({ filter: /\.js$/ }, async ({ path: file }) => {
      const relative = JSON.stringify(path.relative(outdir, file).replaceAll(path.sep, '/'));
      const source = await readFile(file, 'utf8');
      return {
        contents: source.replaceAll('import.meta.url', `new URL(${relative}, import.meta.url)`),
      };
    });
  },
};

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: { dpr: inRoot('apps/server/dist/main.js') },
  outdir,
  bundle: true,
  // Keeps the command line's lazy imports lazy.
  splitting: true,
  keepNames: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  plugins: [keepModuleUrls],
});
