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

/** The stack of this process. `ORIOLE_PORT_OFFSET` selects it, so that several can run at once. */
export function getStackConfig(): StackConfig {
  const setting = process.env.ORIOLE_PORT_OFFSET ?? '0';
  const portOffset = Number(setting);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new Error(`ORIOLE_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, received "${setting}"`);
  }
  return {
    portOffset,
    ports: getStackPorts(portOffset),
    directory: path.join(ROOT_DIRECTORY, 'build/stacks', String(portOffset)),
  };
}
