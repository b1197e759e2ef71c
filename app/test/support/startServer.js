const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  globalThis.serverProcess = fork(`${__dirname}/serve.mts`, { execArgv: ['--import', 'tsx'] });
  const [addresses] = await once(globalThis.serverProcess, 'message', { signal: AbortSignal.timeout(120_000) });
  Object.assign(process.env, addresses, { TZ: 'America/Vancouver' });
};
