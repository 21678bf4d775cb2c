import path from 'node:path';
import { ROOT_DIRECTORY } from '../common/rootDirectory';

/** Holds one dataset directory per market id. */
export const MARKETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/markets');

export const TILE_ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/markets');

/** Holds one directory of source files per market id. */
export const GEODATA_DIRECTORY = path.resolve(ROOT_DIRECTORY, process.env.GEODATA_DIRECTORY || '../shared/geodata');
