module.exports = () => globalThis.stopSampleServer();
