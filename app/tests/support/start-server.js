const {fork} = require('node:child_process');
const {once} = require('node:events');

module.exports = async () => {
  globalThis.testServer = fork(require.resolve('../../../testing/serve.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  [process.env.TEST_API_URL] = await once(globalThis.testServer, 'message');
};
