import type { Coordinate } from '@oriole/domain';
import type { Database, Statement } from 'better-sqlite3';
import type { Entry } from './entry';
import { FINE_CELL_DEGREES, listSurroundingCells } from './grid';

/** The part of an entry that ranking needs. `tokens` is from `encodeTokenFields`. */
export interface Candidate extends Pick<Entry, 'kind' | 'prominence' | 'lat' | 'lng'> {
  id: number;
  tokens: string;
}

type StreetName = Pick<Entry, 'name' | 'nameZh'>;

/** The SQL side of search. */
export class AddressIndex {
  readonly entryCount: number;
  private readonly selectTermCounts: Statement<[string], [string, number]>;
  private readonly selectCompletions: Statement<{ prefix: string; limit: number }, string>;
  private readonly selectMatchingIds: Statement<[string, number], number>;
  private readonly selectCandidates: Statement<[string], Candidate>;
  private readonly selectEntry: Statement<[number], Entry>;
  private readonly selectEntriesInCells: Statement<[string], Entry>;
  private readonly selectStreet: Statement<[number], StreetName>;

  constructor(database: Database) {
    const inJsonArray = 'IN (SELECT value FROM json_each(?))';
    this.entryCount = database.prepare<[], number | null>('SELECT max(id) FROM entries').pluck().get() ?? 0;
    this.selectTermCounts = database
      .prepare<[string], [string, number]>('SELECT term, entryCount FROM json_each(?) JOIN terms ON term = value')
      .raw();
    this.selectCompletions = database
      .prepare<{ prefix: string; limit: number }, string>(
        `SELECT term FROM terms WHERE term > :prefix AND term < :prefix || char(0x10ffff)
         ORDER BY entryCount DESC LIMIT :limit`,
      )
      .pluck();
    this.selectMatchingIds = database
      .prepare<[string, number], number>('SELECT rowid FROM entry_terms WHERE entry_terms MATCH ? LIMIT ?')
      .pluck();
    this.selectCandidates = database.prepare(
      `SELECT id, kind, prominence, lat, lng, tokens FROM entries WHERE id ${inJsonArray}`,
    );
    this.selectEntry = database.prepare('SELECT * FROM entries WHERE id = ?');
    this.selectEntriesInCells = database.prepare(`SELECT * FROM entries WHERE cell ${inJsonArray}`);
    this.selectStreet = database.prepare('SELECT name, nameZh FROM streets WHERE id = ?');
  }

  /** The number of entries that contain each term. A term that none contains is absent from the result. */
  getTermCounts(terms: string[]): Map<string, number> {
    return new Map(this.selectTermCounts.all(JSON.stringify(terms)));
  }

  /** The most frequent terms that continue `prefix`. */
  listCompletions(prefix: string, limit: number): string[] {
    return this.selectCompletions.all({ prefix, limit });
  }

  /** Ids are in order of prominence and then brevity, so the first `limit` are the most probable matches. */
  findIds(ftsExpression: string, limit: number): number[] {
    return this.selectMatchingIds.all(ftsExpression, limit);
  }

  getCandidates(ids: number[]): Candidate[] {
    return this.selectCandidates.all(JSON.stringify(ids));
  }

  getEntry(id: number): Entry {
    return this.selectEntry.get(id)!;
  }

  /** Includes every entry within 100 m of `point`. */
  listEntriesAround(point: Coordinate): Entry[] {
    return this.selectEntriesInCells.all(JSON.stringify(listSurroundingCells(point, FINE_CELL_DEGREES)));
  }

  getStreetName(streetId: number): StreetName {
    return this.selectStreet.get(streetId)!;
  }
}
