import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import type { Coordinate } from '@oriole/domain';
import Papa from 'papaparse';
import { decodeSourceFile, SourceFileError } from './sourceFiles';

/** Unknown values are empty strings. */
export interface AddressRow extends Coordinate {
  name: string;
  address: string;
  nameZh: string;
  addressZh: string;
  district: string;
  districtZh: string;
  postcode: string;
}

const COLUMNS = [
  'name',
  'address',
  'name_zh',
  'address_zh',
  'district',
  'district_zh',
  'postcode',
  'lat',
  'lng',
] as const;

type Column = (typeof COLUMNS)[number];

export async function readAddresses(filePath: string): Promise<AddressRow[]> {
  const bytes = await decodeSourceFile(filePath, 'gzip', async () => gunzipSync(await readFile(filePath)));
  const text = await decodeSourceFile(filePath, 'UTF-8', async () =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true });
  if (errors[0]) {
    throw new SourceFileError(filePath, `row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  }

  const header = data[0] ?? [];
  const missingColumns = COLUMNS.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new SourceFileError(filePath, `the header row lacks the columns ${missingColumns.join(', ')}`);
  }

  return data.slice(1).map((fields, index) => {
    const createRowError = (reason: string): Error => new SourceFileError(filePath, `row ${index + 2}: ${reason}`);
    const getField = (column: Column): string => fields[header.indexOf(column)]!.trim();

    function getDegrees(column: Column, limit: number): number {
      const degrees = Number(getField(column));
      if (getField(column) === '' || !(Math.abs(degrees) <= limit)) {
        throw createRowError(`${column} must be a number from -${limit} to ${limit}, received "${getField(column)}"`);
      }
      return degrees;
    }

    if (fields.length !== header.length) {
      throw createRowError(`expected ${header.length} fields, found ${fields.length}`);
    }
    const row = {
      name: getField('name'),
      address: getField('address'),
      nameZh: getField('name_zh'),
      addressZh: getField('address_zh'),
      district: getField('district'),
      districtZh: getField('district_zh'),
      postcode: getField('postcode'),
      lat: getDegrees('lat', 90),
      lng: getDegrees('lng', 180),
    };
    if (!(row.name || row.address || row.nameZh || row.addressZh)) {
      throw createRowError('name, address, name_zh and address_zh are all empty');
    }
    return row;
  });
}
