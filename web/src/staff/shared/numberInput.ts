const NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;

/** Parses a typed number such as `1,000`, `7.4` or `２０`. Returns null for anything else, negative numbers included. */
export function parseNumber(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return NUMBER_PATTERN.test(digits) ? Number(digits.replaceAll(',', '')) : null;
}
