const { spawn } = require('node:child_process');
const { mkdtemp } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');

const DPR = path.join(__dirname, '../../../server/dist/main.js');

/** One real server process for the whole run. Tests keep apart by riding in different places. */
module.exports = async () => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'dpr-app-test-'));
  Object.assign(process.env, { DPR, DATA_DIR: dataDir, PORT: '0', CHECKOUT: 'local' });
  delete process.env.DATABASE_URL;

  const server = spawn(process.execPath, [DPR, 'serve']);
  globalThis.server = server;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    let output = '';
    const read = (chunk) => {
      output += chunk;
      const url = /http:\/\/[\w.]+:\d+/.exec(output);
      if (url) resolve(url[0]);
    };
    server.stdout.on('data', read);
    server.stderr.on('data', read);
    server.on('exit', () => reject(new Error(`The server did not start. Is it built?\n${output}`)));
  });
};
