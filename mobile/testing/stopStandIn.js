module.exports = () => globalThis.standIn.kill();
