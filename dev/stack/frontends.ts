import path from 'node:path';
import { LOOPBACK_HOST } from '../stackAddresses';
import { BackgroundProcess } from './BackgroundProcess';
import { getStackConfig, ROOT_DIRECTORY } from './stackConfig';

export const FRONTEND_NAMES = ['phone', 'preview', 'web'] as const;
export type FrontendName = (typeof FRONTEND_NAMES)[number];

function getBinaryPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}

export function getFrontendUrl(name: FrontendName, host: string = LOOPBACK_HOST): string {
  return `http://${host}:${getStackConfig().ports[name]}`;
}

function spawnMetro(name: 'phone' | 'preview', lanAddress?: string): BackgroundProcess {
  const { ports, portOffset } = getStackConfig();
  return new BackgroundProcess({
    name,
    command: getBinaryPath('expo'),
    args: [
      'start',
      `--port=${ports[name]}`,
      `--host=${lanAddress ? 'lan' : 'localhost'}`,
      ...(name === 'phone' ? ['--dev-client'] : []),
    ],
    // Expo takes its entry point from the package.json of the working directory.
    cwd: path.join(ROOT_DIRECTORY, 'dev', name),
    env: {
      EXPO_PUBLIC_PORT_OFFSET: String(portOffset),
      EXPO_PUBLIC_EMULATOR_HOST: lanAddress ?? LOOPBACK_HOST,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? LOOPBACK_HOST,
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

function spawnVite(): BackgroundProcess {
  const { ports, portOffset } = getStackConfig();
  return new BackgroundProcess({
    name: 'web',
    command: getBinaryPath('vite'),
    args: ['--config=dev/web/vite.config.mts', `--port=${ports.web}`],
    cwd: ROOT_DIRECTORY,
    env: { VITE_PORT_OFFSET: String(portOffset) },
  });
}

/** Only the phone's Metro ever leaves loopback. */
export function spawnFrontend(name: FrontendName, lanAddress?: string): BackgroundProcess {
  return name === 'web' ? spawnVite() : spawnMetro(name, name === 'phone' ? lanAddress : undefined);
}

export function waitForFrontend(name: FrontendName, server: BackgroundProcess): Promise<void> {
  const url = getFrontendUrl(name) + (name === 'web' ? '/' : '/status');
  return server.waitUntilReady(() =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    ),
  );
}
