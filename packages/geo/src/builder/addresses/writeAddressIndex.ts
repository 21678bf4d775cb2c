import type { Database } from 'better-sqlite3';
import { encodeTokenFields, EntryKind, Field, type Entry } from '../../search/entry';
import { COARSE_CELL_DEGREES, FINE_CELL_DEGREES, getCell, getCellTerm } from '../../search/grid';
import { getWholeNameTerm, listIndexTerms } from '../../search/tokenize';
import type { RoadSegment } from '../roads/splitRoads';
import type { EntryTokens } from './createEntryTokenizer';

interface TokenizedEntry {
  entry: Entry;
  tokens: string;
  terms: string;
  titleLength: number;
}

/** Keeps the shops of a street, whose names are short, from displacing the street itself. */
const ORDINARY_PLACE_EXTRA_LENGTH = 3;

// Terms arrive already tokenized, and ranking uses `entries.tokens`, so FTS5 stores neither text nor positions.
// FTS5 seeks to a page and then scans it, so small pages make the intersection of frequent terms far faster.
const CREATE_TABLES = `
  CREATE TABLE entries (
    id INTEGER PRIMARY KEY, kind INTEGER, prominence INTEGER, lat REAL, lng REAL, cell INTEGER, tokens TEXT,
    name TEXT, nameZh TEXT, address TEXT, addressZh TEXT, district TEXT, districtZh TEXT, postcode TEXT
  );
  CREATE VIRTUAL TABLE entry_terms USING fts5(terms, content='', detail=none, columnsize=0, tokenize=ascii);
  INSERT INTO entry_terms (entry_terms, rank) VALUES ('pgsz', 64);
  CREATE TABLE terms (term TEXT PRIMARY KEY, entryCount INTEGER) WITHOUT ROWID;
  CREATE TEMP TABLE staged_terms (id INTEGER PRIMARY KEY, terms TEXT);
`;

// `terms` serves spelling and completion, so it leaves out the cell and whole-name terms.
const FINISH_TABLES = `
  INSERT INTO entry_terms (rowid, terms) SELECT id, terms FROM staged_terms;
  INSERT INTO entry_terms (entry_terms) VALUES ('optimize');
  CREATE VIRTUAL TABLE temp.vocabulary USING fts5vocab(main, entry_terms, row);
  INSERT INTO terms SELECT term, doc FROM temp.vocabulary WHERE term NOT GLOB '0[cn]*';
  CREATE INDEX entries_by_cell ON entries (cell);
`;

export function writeAddressIndex(
  database: Database,
  entries: Entry[],
  tokenizeEntry: (entry: Entry) => EntryTokens,
): void {
  database.exec(CREATE_TABLES);
  const insertEntry = database.prepare('INSERT INTO entries VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const insertTerms = database.prepare('INSERT INTO staged_terms VALUES (?, ?)');

  sortByProbability(tokenizeEntries(entries, tokenizeEntry)).forEach(({ entry, tokens, terms }, index) => {
    const { kind, prominence, lat, lng, name, nameZh, address, addressZh, district, districtZh, postcode } = entry;
    const id = index + 1;
    const texts = [name, nameZh, address, addressZh, district, districtZh, postcode];
    insertEntry.run(id, kind, prominence, lat, lng, getCell(entry, FINE_CELL_DEGREES), tokens, ...texts);
    insertTerms.run(id, terms);
  });
  database.exec(FINISH_TABLES);
}

/** Returns the street id of each segment. */
export function writeStreets(database: Database, segments: RoadSegment[]): number[] {
  database.exec('CREATE TABLE streets (id INTEGER PRIMARY KEY, name TEXT, nameZh TEXT)');
  const insertStreet = database.prepare('INSERT INTO streets (name, nameZh) VALUES (?, ?)');
  const streetIds = new Map<string, number>();
  return segments.map(({ street: { name, nameZh } }) => {
    const key = `${name}\n${nameZh}`;
    const streetId = streetIds.get(key) ?? Number(insertStreet.run(name, nameZh).lastInsertRowid);
    streetIds.set(key, streetId);
    return streetId;
  });
}

function tokenizeEntries(entries: Entry[], tokenizeEntry: (entry: Entry) => EntryTokens): TokenizedEntry[] {
  return entries.map((entry) => {
    const { fields, chineseAddressTokens } = tokenizeEntry(entry);
    const terms = [...fields, chineseAddressTokens].map((tokens) => listIndexTerms(tokens).join(' '));
    const names = [fields[Field.NAME]!, fields[Field.NAME_ZH]!].filter((tokens) => tokens.length > 0);
    const titleFields =
      entry.kind === EntryKind.ADDRESS ? [Field.ADDRESS, Field.ADDRESS_ZH, Field.NAME] : [Field.NAME, Field.NAME_ZH];
    return {
      entry,
      tokens: encodeTokenFields(fields),
      terms: [...terms, ...names.map(getWholeNameTerm), getCellTerm(getCell(entry, COARSE_CELL_DEGREES))].join(' '),
      titleLength: titleFields.map((field) => fields[field]!.length).find(Boolean) ?? 0,
    };
  });
}

/** A search reads only its first matches. Of the entries that contain a query, the short ones match it best. */
function sortByProbability(entries: TokenizedEntry[]): TokenizedEntry[] {
  const getSortKey = ({ entry, titleLength }: TokenizedEntry): number => {
    const isOrdinaryPlace = entry.kind === EntryKind.PLACE && entry.prominence === 0;
    return titleLength + (isOrdinaryPlace ? ORDINARY_PLACE_EXTRA_LENGTH : -entry.prominence);
  };
  return entries.sort((a, b) => getSortKey(a) - getSortKey(b));
}
