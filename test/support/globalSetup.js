const { fork } = require('node:child_process');

module.exports = async function startFlowTestHost() {
  const hostProcess = fork(require.resolve('../../server/test/flowTestHost.js'));
  const { port } = await new Promise((resolve, reject) => {
    hostProcess.once('message', resolve);
    hostProcess.once('exit', (exitCode) => reject(new Error(`flowTestHost.js exited with code ${exitCode}`)));
  });
  process.env.FLOW_TEST_HOST_PORT = port;
  globalThis.flowTestHostProcess = hostProcess;
};
