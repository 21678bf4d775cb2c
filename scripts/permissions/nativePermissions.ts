import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { ROOT_DIRECTORY } from '../common/rootDirectory';
import type { DeclaredPermissions } from './expectedPermissions';

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

function runAutolinking<Output>(command: string): Output {
  const args = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', args, { cwd: ROOT_DIRECTORY, encoding: 'utf8' })) as Output;
}

/** The manifests of the npm packages that Gradle links. Those of Maven dependencies need a build to read. */
function listLibraryManifestPaths(): string[] {
  const expoProjects = runAutolinking<ExpoModules>('resolve').modules.flatMap(({ projects }) => projects);
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config');
  const reactNativeProjects = Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []);
  return [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges as Gradle does: every manifest's permissions, less those marked `tools:node="remove"`. */
async function readAndroidPermissions(projectDirectory: string): Promise<string[]> {
  const manifestPaths = [
    await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory),
    ...listLibraryManifestPaths(),
  ];
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const names = new Set(entries.map((entry) => entry['android:name']));
  entries.filter((entry) => entry['tools:node'] === 'remove').forEach((entry) => names.delete(entry['android:name']));
  return [...names];
}

function readPlist(filePath: string): { UIBackgroundModes?: string[] } {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

/** `projectDirectory` holds the output of `expo prebuild`. */
export async function readNativePermissions(projectDirectory: string): Promise<DeclaredPermissions> {
  const infoPlist = readPlist(IOSConfig.Paths.getInfoPlistPath(projectDirectory));
  const entitlementsPaths = IOSConfig.Paths.getAllEntitlementsPaths(projectDirectory);
  return {
    'Android permissions': await readAndroidPermissions(projectDirectory),
    'iOS usage descriptions': Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    'iOS background modes': infoPlist.UIBackgroundModes ?? [],
    'iOS entitlements': entitlementsPaths.flatMap((filePath) => Object.keys(readPlist(filePath))),
  };
}
