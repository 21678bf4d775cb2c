import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { createFunctionsBuildOptions } from './deployment/functionsBundle';
import { FUNCTIONS_ENTRY_PATH } from './deployment/packageFunctions';
import { reportFailure } from './common/reportFailure';
import { ROOT_DIRECTORY } from './common/rootDirectory';
import { runCommand } from './common/runCommand';
import { buildLaunchMarkets } from './markets/buildLaunchMarkets';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundle-check');
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e|benchmarks)\/|\/testing\/|\.test\.tsx?$/;

// The bundles are inspected and never run.
const PLACEHOLDER_WEB_SETTINGS = {
  VITE_FIREBASE_API_KEY: 'bundle-check',
  VITE_FIREBASE_PROJECT_ID: 'bundle-check',
  VITE_FIREBASE_APP_ID: 'bundle-check',
  VITE_TERMS_URL: 'https://example.com/terms',
  VITE_PRIVACY_URL: 'https://example.com/privacy',
};

interface Bundle {
  name: string;
  /** Must be among `sources`, which shows that their paths are read correctly. */
  entryPath: string;
  /** Relative to the root. */
  sources: string[];
  byteCount: number;
}

function listFiles(directory: string): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) => path.join(directory, name));
  return paths.filter((filePath) => statSync(filePath).isFile());
}

function sumFileSizes(filePaths: string[]): number {
  return filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
}

function readSourceMaps(directory: string): Pick<Bundle, 'sources' | 'byteCount'> {
  const mapPaths = listFiles(directory).filter((filePath) => filePath.endsWith('.map'));
  return {
    sources: mapPaths.flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources),
    byteCount: sumFileSizes(mapPaths.map((mapPath) => mapPath.replace(/\.map$/, ''))),
  };
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function exportPhoneBundles(): Bundle[] {
  const directory = path.join(OUTPUT_DIRECTORY, 'phone');
  // Hermes ships no compiler for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runCommand(
    'npx',
    [
      'expo',
      'export',
      '--platform=ios',
      '--platform=android',
      '--source-maps',
      `--output-dir=${directory}`,
      ...bytecodeArgs,
    ],
    { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  console.log(`phone assets: ${formatMegabytes(sumFileSizes(listFiles(path.join(directory, 'assets'))))}`);
  return ['ios', 'android'].map((name) => {
    const { sources, byteCount } = readSourceMaps(path.join(directory, '_expo/static/js', name));
    return { name, entryPath: 'index.ts', sources: sources.map((source) => source.replace(/^\//, '')), byteCount };
  });
}

function buildWebBundle(): Bundle {
  const directory = path.join(OUTPUT_DIRECTORY, 'web');
  runCommand(
    'npm',
    ['run', 'build', '--workspace=web', '--', '--sourcemap', '--logLevel=error', `--outDir=${directory}`],
    {
      env: PLACEHOLDER_WEB_SETTINGS,
    },
  );
  const assetsDirectory = path.join(directory, 'assets');
  const { sources, byteCount } = readSourceMaps(assetsDirectory);
  const relativeSources = sources.map((source) => path.relative(ROOT_DIRECTORY, path.resolve(assetsDirectory, source)));
  return { name: 'web', entryPath: 'web/src/main.ts', sources: relativeSources, byteCount };
}

async function buildFunctionsBundle(): Promise<Bundle> {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'functions.js');
  const options = createFunctionsBuildOptions(FUNCTIONS_ENTRY_PATH, outputPath);
  const { metafile } = await build({ ...options, absWorkingDir: ROOT_DIRECTORY, metafile: true });
  const sources = Object.keys(metafile.inputs);
  return { name: 'functions', entryPath: 'functions/src/index.ts', sources, byteCount: sumFileSizes([outputPath]) };
}

function checkBundle({ name, entryPath, sources, byteCount }: Bundle): void {
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!ownSources.includes(entryPath)) {
    throw new Error(`${name}: the bundle's sources do not include ${entryPath}`);
  }
  const developmentSources = ownSources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${name}: the bundle contains development code:\n  ${developmentSources.join('\n  ')}`);
  }
  console.log(`${name}: ${formatMegabytes(byteCount)}, ${ownSources.length} project files, none from dev/ or tests`);
}

async function checkBundles(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await buildLaunchMarkets();
  [await buildFunctionsBundle(), buildWebBundle(), ...exportPhoneBundles()].forEach(checkBundle);
}

checkBundles().catch(reportFailure);
