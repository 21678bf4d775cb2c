import { existsSync, mkdirSync, readFileSync, unwatchFile, watchFile, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build, context, type BuildOptions, type BuildResult } from 'esbuild';
import { createFunctionsBuildOptions, EXTERNAL_PACKAGES } from '../../scripts/deployment/functionsBundle';
import { getStackConfig, ROOT_DIRECTORY } from './stackConfig';

const RULES_PATH = path.join(ROOT_DIRECTORY, 'firestore.rules');

/** The emulators reload a file whenever it is written, so an unchanged one is left alone. */
function writeIfChanged(relativePath: string, text: string): boolean {
  const filePath = path.join(getStackConfig().directory, relativePath);
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === text) {
    return false;
  }
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
  return true;
}

function getBuildOptions(): BuildOptions {
  const outputPath = path.join(getStackConfig().directory, 'functions/index.js');
  return {
    ...createFunctionsBuildOptions(path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'), outputPath),
    write: false,
  };
}

function writeBundle({ outputFiles }: BuildResult): boolean {
  const [bundle] = outputFiles ?? [];
  return bundle !== undefined && writeIfChanged('functions/index.js', bundle.text);
}

/** The emulators read no file outside the directory of their firebase.json. */
export function copyRules(): boolean {
  return writeIfChanged('firestore.rules', readFileSync(RULES_PATH, 'utf8'));
}

/** Bundles dev/functions for this stack, and returns whether the bundle changed. */
export async function bundleDevFunctions(): Promise<boolean> {
  const dependencies = Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, '*']));
  writeIfChanged('functions/package.json', JSON.stringify({ main: 'index.js', engines: { node: '22' }, dependencies }));
  return writeBundle(await build(getBuildOptions()));
}

/** Keeps the stack's functions and rules up to date with their sources. Returns a function that stops it. */
export async function watchServerSources(): Promise<() => Promise<void>> {
  const handleResult = (result: BuildResult): void => {
    result.errors.forEach(({ text, location }) => console.error(`${location?.file}:${location?.line}: ${text}`));
    if (writeBundle(result)) {
      console.log('Reloading the functions.');
    }
  };
  const buildContext = await context({
    ...getBuildOptions(),
    plugins: [{ name: 'write-bundle', setup: (pluginBuild) => pluginBuild.onEnd(handleResult) }],
  });
  await buildContext.watch();
  watchFile(RULES_PATH, { interval: 1000 }, copyRules);
  return async () => {
    unwatchFile(RULES_PATH, copyRules);
    await buildContext.dispose();
  };
}
