import type { Database } from 'better-sqlite3';
import type { Polygon } from './serviceArea';

export const DATASET_FILES = { database: 'dataset.sqlite', basemap: 'basemap.pmtiles' } as const;

/** Increment when the schema, the tokenizer or the road profile changes, so that existing datasets are rebuilt. */
export const DATASET_FORMAT_VERSION = 2;

export interface DatasetMetadata {
  formatVersion: number;
  /** SHA-256 of the source files. */
  sourceHash: string;
  serviceArea: Polygon[];
  /** The names of the city, which people append to a pasted address. */
  cityNames: string[];
}

export function writeMetadata(database: Database, metadata: DatasetMetadata): void {
  database.exec('CREATE TABLE metadata (json TEXT NOT NULL)');
  database.prepare('INSERT INTO metadata VALUES (?)').run(JSON.stringify(metadata));
}

export function readMetadata(database: Database): DatasetMetadata {
  return JSON.parse(database.prepare<[], string>('SELECT json FROM metadata').pluck().get()!);
}
