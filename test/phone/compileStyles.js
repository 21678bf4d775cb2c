const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, '.cache/nativeStyles.json');

/** Compiles the Tailwind classes as Metro does for a phone, so that tests see the styles that a phone gets. */
module.exports = async () => {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });

  // Renaming is atomic, so a concurrent test run never reads half a file.
  const temporaryPath = `${OUTPUT_PATH}.${process.pid}`;
  fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(styles));
  fs.renameSync(temporaryPath, OUTPUT_PATH);
};
