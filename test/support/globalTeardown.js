const { once } = require('node:events');

module.exports = async function stopFlowTestHost() {
  globalThis.flowTestHostProcess.disconnect();
  await once(globalThis.flowTestHostProcess, 'exit');
};
