import type { BuildOptions } from 'esbuild';

/** Native modules, and the SDKs that the runtime must share with the bundle. The rest is bundled. */
export const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', 'better-sqlite3', 'sharp'];

export function createFunctionsBuildOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    logLevel: 'silent',
  };
}
