const reloadEmulators = require('../globalSetup');
const compileStyles = require('../phone/compileStyles');

module.exports = async (...configs) => {
  await reloadEmulators();
  await compileStyles(...configs);
};
