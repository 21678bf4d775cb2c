import { webTranslations } from '../../locales';
import { TEMPLATE_COLUMNS } from './importColumns';
import { MAX_IMPORT_BYTES, parseDropoffFile, parseDropoffText, type ImportResult } from './parseDropoffs';

const HEADER = 'Address,Name,Phone,Note,Cash amount';
const ROW = '68 Orchard Road,Priya Nair,9123 4567,Ring twice,12.50';
const DROPOFF = {
  address: '68 Orchard Road',
  unit: '',
  contactName: 'Priya Nair',
  contactPhone: '9123 4567',
  note: 'Ring twice',
  codAmountText: '12.50',
};
const EXPECTED_RESULT = { dropoffs: [DROPOFF], ignoredHeaders: [] };

function parseLines(...lines: string[]) {
  return parseDropoffText(lines.join('\n'), 'SG');
}

function listDropoffs(result: ImportResult) {
  return 'dropoffs' in result ? result.dropoffs : result;
}

describe('layout', () => {
  test.each([
    ['commas', ','],
    ['semicolons', ';'],
    ['tabs', '\t'],
    ['vertical bars', '|'],
  ])('reads a table separated by %s', (_name, delimiter) => {
    expect(parseLines(HEADER.replaceAll(',', delimiter), ROW.replaceAll(',', delimiter))).toEqual(EXPECTED_RESULT);
  });

  test.each([',', ';', '\t'])(
    'reads rows without a header, separated by %j, in the order of the template',
    (delimiter) => {
      expect(parseLines(ROW.replaceAll(',', delimiter))).toEqual(EXPECTED_RESULT);
    },
  );

  test('keeps the commas in a plain list of addresses', () => {
    expect(listDropoffs(parseLines('Plaza Singapura, 68 Orchard Road, 238839'))).toMatchObject([
      { address: 'Plaza Singapura, 68 Orchard Road, 238839', contactName: '' },
    ]);
  });

  test('skips title rows above the header', () => {
    expect(parseLines('Deliveries; Monday, week 2', '', HEADER, ROW)).toEqual(EXPECTED_RESULT);
  });

  test('skips empty rows', () => {
    expect(parseLines(HEADER, '', ',,,,', ROW, ' , ,', '')).toEqual(EXPECTED_RESULT);
  });

  test('skips a row with the total', () => {
    expect(parseLines(HEADER, ROW, 'Total,,,,12.50')).toEqual(EXPECTED_RESULT);
  });

  test('skips a repeated header', () => {
    expect(listDropoffs(parseLines(HEADER, ROW, HEADER, ROW))).toEqual([DROPOFF, DROPOFF]);
  });

  test('accepts mixed line endings', () => {
    expect(listDropoffs(parseDropoffText(`${HEADER}\r\n${ROW}\r${ROW}\n`, 'SG'))).toEqual([DROPOFF, DROPOFF]);
  });
});

describe('headers', () => {
  test('ignores case, punctuation and a unit in brackets', () => {
    expect(parseLines('ADDRESS, contact_name ,Phone No.,notes,Cash amount (S$)', ROW)).toEqual(EXPECTED_RESULT);
  });

  test('finds the columns in any order', () => {
    const result = parseLines(
      'Phone,Cash amount,Note,Name,Address',
      '9123 4567,12.50,Ring twice,Priya Nair,68 Orchard Road',
    );

    expect(result).toEqual(EXPECTED_RESULT);
  });

  test.each(Object.entries(webTranslations))('recognises the headers of the %s template', (_language, translations) => {
    const headers = TEMPLATE_COLUMNS.map((column) => translations.import.columns[column]).reverse();

    expect(parseLines(headers.join(), ROW.split(',').reverse().join())).toEqual(EXPECTED_RESULT);
  });

  test('reports a column that holds data and is not imported', () => {
    expect(parseLines(`Order no,${HEADER},Empty`, `1041,${ROW},`)).toEqual({
      dropoffs: [DROPOFF],
      ignoredHeaders: ['Order no'],
    });
  });

  test('reports the second of two phone columns', () => {
    expect(parseLines(`${HEADER},Mobile`, `${ROW},9876 5432`)).toEqual({
      dropoffs: [DROPOFF],
      ignoredHeaders: ['Mobile'],
    });
  });
});

describe('cells', () => {
  test('joins the lines of a quoted cell', () => {
    expect(listDropoffs(parseLines('Address', '"Plaza Singapura,\n68 Orchard Road"'))).toMatchObject([
      { address: 'Plaza Singapura, 68 Orchard Road' },
    ]);
  });

  test.each([
    ['18956', '018956'],
    ['10 Bayfront Avenue S18956', '10 Bayfront Avenue S018956'],
    ['10 Bayfront Avenue 018956', '10 Bayfront Avenue 018956'],
  ])('reads the Singapore address %s as %s', (typedAddress, address) => {
    expect(listDropoffs(parseLines('Address', typedAddress))).toMatchObject([{ address }]);
  });

  test.each([
    ['68 Orchard Road, #04-12, Singapore 238839', '#04-12'],
    ['Flat A, 12/F, Lucky Building, Nathan Road', 'Flat A 12/F'],
    ['台北市信義區松智路1號5樓之2', '5樓之2'],
    ['The Shops at 12F Flatiron Road', ''],
  ])('takes the unit from the address %s', (address, unit) => {
    expect(listDropoffs(parseLines('Address', `"${address}"`))).toMatchObject([{ address, unit }]);
  });

  test('leaves a five-digit postcode in Taiwan unchanged', () => {
    expect(listDropoffs(parseDropoffText('Address\n11049', 'TW'))).toMatchObject([{ address: '11049' }]);
  });

  test('appends a postcode column to the address', () => {
    expect(listDropoffs(parseLines('Address,Postal code', '10 Bayfront Avenue,18956'))).toMatchObject([
      { address: '10 Bayfront Avenue 018956' },
    ]);
  });

  test.each(['="+6591234567"', "'+6591234567"])('removes the text marker from %s', (phone) => {
    expect(listDropoffs(parseLines('Address,Phone', `68 Orchard Road,${phone}`))).toMatchObject([
      { contactPhone: '+6591234567' },
    ]);
  });

  test('removes the decimal point from a phone number', () => {
    expect(listDropoffs(parseLines('Address,Phone', '68 Orchard Road,91234567.0'))).toMatchObject([
      { contactPhone: '91234567' },
    ]);
  });

  test.each(['0', '0.00', 'S$0.00', '-'])('reads the cash amount %s as nothing to collect', (amount) => {
    expect(listDropoffs(parseLines('Address,COD', `68 Orchard Road,${amount}`))).toMatchObject([{ codAmountText: '' }]);
  });
});

describe('problems', () => {
  test('accepts nine drop-offs', () => {
    expect(listDropoffs(parseLines(HEADER, ...Array(9).fill(ROW)))).toHaveLength(9);
  });

  test('refuses ten drop-offs, with their count', () => {
    expect(parseLines(HEADER, ...Array(10).fill(ROW))).toEqual({ problem: { code: 'too_many_rows', rowCount: 10 } });
  });

  test('refuses a header without rows', () => {
    expect(parseLines(HEADER)).toEqual({ problem: { code: 'no_rows' } });
  });

  test('refuses a header without an address column', () => {
    expect(parseLines('Where,Name,Phone', ROW)).toEqual({ problem: { code: 'no_address_column' } });
  });

  test('names the row in which an unquoted comma would cut an amount short', () => {
    expect(parseLines(HEADER, ROW, ROW.replace('12.50', '1,250'))).toEqual({
      problem: { code: 'extra_cells', rowNumber: 3 },
    });
  });

  test('names the row with an unclosed quotation mark', () => {
    expect(parseLines(HEADER, `"${ROW}`, ROW)).toEqual({ problem: { code: 'unmatched_quote', rowNumber: 2 } });
  });

  test('refuses pasted text above 1 MB', () => {
    expect(parseLines('地'.repeat(MAX_IMPORT_BYTES / 2))).toEqual({ problem: { code: 'too_large' } });
  });
});

describe('files', () => {
  test('reads UTF-8 with a byte order mark', async () => {
    expect(await parseDropoffFile(new Blob([`\uFEFF${HEADER}\n${ROW}`]), 'SG')).toEqual(EXPECTED_RESULT);
  });

  test.each([
    ['Big5', Uint8Array.of(0xa6, 0x61, 0xa7, 0x7d)],
    ['UTF-16', Uint8Array.from(Buffer.from(`\uFEFF${HEADER}`, 'utf16le'))],
  ])('refuses a file in %s', async (_encoding, bytes) => {
    expect(await parseDropoffFile(new Blob([bytes]), 'SG')).toEqual({ problem: { code: 'wrong_encoding' } });
  });

  test('refuses a file above 1 MB', async () => {
    const file = new Blob([new Uint8Array(MAX_IMPORT_BYTES + 1).fill(0xff)]);

    expect(await parseDropoffFile(file, 'SG')).toEqual({ problem: { code: 'too_large' } });
  });
});
