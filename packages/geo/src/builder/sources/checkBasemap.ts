import { readFile } from 'node:fs/promises';
import { SourceFileError } from './sourceFiles';

// https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
const SIGNATURE = 'PMTiles\x03';
const HEADER_LENGTH = 127;
const TILE_DATA_OFFSET_POSITION = 56;
const TILE_DATA_LENGTH_POSITION = 64;

export async function checkBasemap(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  if (bytes.length < HEADER_LENGTH || bytes.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE) {
    throw new SourceFileError(filePath, 'not a PMTiles version 3 archive');
  }
  const expectedLength =
    bytes.readBigUInt64LE(TILE_DATA_OFFSET_POSITION) + bytes.readBigUInt64LE(TILE_DATA_LENGTH_POSITION);
  if (bytes.length < expectedLength) {
    throw new SourceFileError(filePath, `truncated: expected ${expectedLength} bytes, found ${bytes.length}`);
  }
}
