const { spawnSync } = require('node:child_process');
const path = require('node:path');

/**
 * Runs before the projects that need the emulators, so that those serve the current sources. A watcher would
 * restart the worker in the middle of a test. It is a separate process because Jest does not load ESM packages here.
 */
module.exports = async () => {
  const { status } = spawnSync(process.execPath, ['--import=tsx', path.join(__dirname, 'reloadEmulators.ts')], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new Error(`test/reloadEmulators.ts exited with status ${status}`);
  }
};
