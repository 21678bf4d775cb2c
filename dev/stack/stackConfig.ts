import path from 'node:path';
import { getStackPorts, type StackPorts } from '../stackAddresses';

export interface StackConfig {
  portOffset: number;
  ports: StackPorts;
  /** Holds the emulators' configuration, the functions bundle, the dev clock and the logs. */
  directory: string;
}

// The functions bundle does not lie where its sources do, so the launcher tells it the root.
export const ROOT_DIRECTORY = process.env.ORIOLE_ROOT_DIRECTORY ?? path.resolve(__dirname, '../..');
export const DATASETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/markets');

const MAX_PORT_OFFSET = 50_000;

/** Browsers and `fetch` refuse this port, which an offset of 2000 gives to Firestore. */
const BLOCKED_PORT = 10_080;

/** The stack of this process. `ORIOLE_PORT_OFFSET` selects it, so that several can run at once. */
export function getStackConfig(): StackConfig {
  const setting = process.env.ORIOLE_PORT_OFFSET ?? '0';
  const portOffset = Number(setting);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new Error(`ORIOLE_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, received "${setting}"`);
  }
  const ports = getStackPorts(portOffset);
  if (Object.values(ports).includes(BLOCKED_PORT)) {
    throw new Error(`ORIOLE_PORT_OFFSET ${portOffset} uses port ${BLOCKED_PORT}, which browsers block; add 100 to it`);
  }
  return {
    portOffset,
    ports,
    directory: path.join(ROOT_DIRECTORY, 'build/stacks', String(portOffset)),
  };
}
