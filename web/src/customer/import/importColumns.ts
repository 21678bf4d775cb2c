/** The columns of the template, in the order that a table without a header must follow. */
export const TEMPLATE_COLUMNS = ['address', 'contactName', 'contactPhone', 'note', 'codAmountText'] as const;

const IMPORT_COLUMNS = [...TEMPLATE_COLUMNS, 'unit', 'postcode'] as const;
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

/** Each pattern matches a header that `normalizeHeader` has processed. */
const HEADER_PATTERNS: Record<ImportColumn, RegExp> = {
  address: /^((delivery|dropoff|shipping|street|full|recipient)?address|destination|(送[貨货]|收[件貨货]|配送)?地址)$/,
  contactName:
    /^((contact|recipient|customer|full)?name|contact(person)?|recipient|customer|(收[件貨货]人|[聯联][絡络系]人)(姓名)?|姓名)$/,
  contactPhone:
    /^((contact|recipient|customer)?(phone|mobile|tel|telephone|handphone|hp)(number|no)?|contact(number|no)|(收[件貨货]人|[聯联][絡络系]人?)?([電电][話话]|手[機机])([號号][碼码])?)$/,
  note: /^((delivery|driver)?(note|remark|comment|instruction)s?|[備备][註注])$/,
  codAmountText:
    /^((cash|cod)(amount)?|amount|cashondelivery|(cash|amount)tocollect|(代收|[現现]金)?金[額额]|代收([貨货]款|[現现]金)?|[貨货]到付款)$/,
  unit: /^((floor(and)?)?unit(number|no)?|([樓楼][層层][及和與与]?)?[單单][位元]|[樓楼][層层])$/,
  postcode: /^(post(al)?code|postal|zip(code)?|[郵邮]([編编]|政[編编][碼码]|[遞递][區区][號号]))$/,
};

/** `Cash amount (S$)` and `CASH_AMOUNT` both become `cashamount`. */
function normalizeHeader(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|\P{L}/gu, '');
}

/** The column that each header names. An unknown or repeated header gives null. */
export function identifyColumns(headers: readonly string[]): (ImportColumn | null)[] {
  const columns = headers.map((header) => {
    const normalizedHeader = normalizeHeader(header);
    return IMPORT_COLUMNS.find((column) => HEADER_PATTERNS[column].test(normalizedHeader)) ?? null;
  });
  return columns.map((column, index) => (columns.indexOf(column) === index ? column : null));
}
