import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import type { StackPorts } from '../stackAddresses';
import { getStackConfig } from './stackConfig';

function isOnPath(command: string): boolean {
  return spawnSync('sh', ['-c', `command -v ${command}`]).status === 0;
}

export function checkEmulatorPrerequisites(): void {
  if (!isOnPath('firebase')) {
    throw new Error('The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools');
  }
  // macOS has a java command even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs it: install a JDK, version 21 or later.');
  }
}

function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function checkPortsAreFree(host: string, portNames: (keyof StackPorts)[]): Promise<void> {
  const { ports, portOffset } = getStackConfig();
  for (const name of portNames) {
    if (!(await isPortFree(host, ports[name]))) {
      throw new Error(
        `Port ${ports[name]} (${name}) is in use. Stop the program that uses it, or set ORIOLE_PORT_OFFSET=${portOffset + 100}.`,
      );
    }
  }
}
