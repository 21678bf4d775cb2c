import { copyFileSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { reportFailure } from './common/reportFailure';
import { ROOT_DIRECTORY } from './common/rootDirectory';
import { runCommand } from './common/runCommand';
import { listPermissionDifferences } from './permissions/expectedPermissions';
import { readNativePermissions } from './permissions/nativePermissions';

/** Prebuild rewrites these, so they are copied. */
const COPIED_FILES = ['app.json', 'package.json'];
const LINKED_DIRECTORIES = ['node_modules', 'plugins', 'src'];

function generateNativeProjects(directory: string): void {
  COPIED_FILES.forEach((name) => copyFileSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name)));
  LINKED_DIRECTORIES.forEach((name) => symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name)));
  runCommand('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: directory,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function checkPermissions(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'oriole-prebuild-'));
  try {
    generateNativeProjects(directory);
    const declared = await readNativePermissions(directory);
    const differences = listPermissionDifferences(declared);
    if (differences.length > 0) {
      throw new Error(
        ['app.json differs from scripts/permissions/expectedPermissions.ts:', ...differences].join('\n  '),
      );
    }
    Object.entries(declared).forEach(([group, names]) => console.log(`${group}: ${names.length}, as expected`));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

checkPermissions().catch(reportFailure);
