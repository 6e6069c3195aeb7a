const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  globalThis.standIn = fork(require.resolve('../../server/testing/standIn.js'));
  const [address] = await once(globalThis.standIn, 'message');
  process.env.STAND_IN_URL = address;
};
