import { existsSync } from 'node:fs';

export const SOURCE_FILES = {
  extract: 'extract.osm.pbf',
  addresses: 'addresses.csv.gz',
  boundary: 'boundary.geojson',
  basemap: 'basemap.pmtiles',
} as const;

export class SourceFileError extends Error {
  constructor(filePath: string, reason: string, options?: ErrorOptions) {
    super(`${filePath}: ${reason}`, options);
    this.name = 'SourceFileError';
  }
}

export function assertSourceFileExists(filePath: string): void {
  if (!existsSync(filePath)) {
    throw new SourceFileError(filePath, 'file does not exist');
  }
}

/** Runs `decode`, and reports its failure as a file that is not in `formatName`. */
export async function decodeSourceFile<Content>(
  filePath: string,
  formatName: string,
  decode: () => Promise<Content>,
): Promise<Content> {
  try {
    return await decode();
  } catch (cause) {
    const detail = String(cause).replace(/^\w*Error: /, '');
    throw new SourceFileError(filePath, `not valid ${formatName} (${detail})`, { cause });
  }
}
