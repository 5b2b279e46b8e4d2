const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Starts the real server with the seed data; test files read its details from `SAMPLE_DATA`. */
module.exports = async function startSampleServer() {
  const child = fork(require.resolve('@reencuentro/dev/testing/sample-server'), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [sampleData] = await Promise.race([once(child, 'message'), exit]);
  if (!sampleData?.serverUrl)
    throw new Error(`the sample server exited with code ${child.exitCode}`);
  process.env.SAMPLE_DATA = JSON.stringify(sampleData);
  globalThis.stopSampleServer = async () => {
    child.disconnect();
    await exit;
  };
};
