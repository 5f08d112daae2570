const { once } = require('node:events');
const { rm } = require('node:fs/promises');

module.exports = async () => {
  const { server } = globalThis;
  if (server.kill()) await once(server, 'exit');
  await rm(process.env.DATA_DIR, { recursive: true, force: true });
};
