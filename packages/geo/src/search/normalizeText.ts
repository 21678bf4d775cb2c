import { Converter } from 'opencc-js/t2cn';

/** Variants that people type for one another, and that OpenCC keeps apart. */
const HAN_VARIANTS: Partial<Record<string, string>> = { 邨: '村', 窰: '窑', 著: '着', 褔: '福' };
const HAN_DIGITS = '〇一二三四五六七八九';
const HAN_NUMBER_PATTERN =
  /[〇一二三四五六七八九十百]+(?=[段巷弄号座期楼邻街路])|(?<=[\d号楼]之)[一二三四五六七八九十]+/g;

let convertToSimplified: ((text: string) => string) | undefined;
const foldedCharacters = new Map<string, string>();

export function toSimplifiedChinese(text: string): string {
  // Created on first use: it takes about 20 ms, and most requests have no Chinese text.
  convertToSimplified ??= Converter({ from: 'hk', to: 'cn' });
  return convertToSimplified(text);
}

/** Removes the differences that never distinguish two addresses: case, width, accents, script and numerals. */
export function normalizeText(text: string): string {
  return text
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}']/gu, '')
    .toLowerCase()
    .replace(/\p{Script=Han}/gu, foldHanCharacter)
    .replace(/(?<=\d)(?=[一二三四五六七八九十])/g, ' ')
    .replace(HAN_NUMBER_PATTERN, (numeral) => String(parseHanNumber(numeral)))
    .replace(/(?<=\d)\s+(?=[段巷弄号座期楼邻之])/g, '');
}

/** One character at a time, so that the result does not depend on the neighbouring text. */
function foldHanCharacter(character: string): string {
  const folded = foldedCharacters.get(character) ?? HAN_VARIANTS[character] ?? toSimplifiedChinese(character);
  foldedCharacters.set(character, folded);
  return folded;
}

/** Reads both 一百二十三 and 一二三 as 123. */
function parseHanNumber(numeral: string): number {
  let total = 0;
  let digits = 0;
  for (const character of numeral) {
    if (character === '十' || character === '百') {
      total += (digits || 1) * (character === '十' ? 10 : 100);
      digits = 0;
    } else {
      digits = digits * 10 + HAN_DIGITS.indexOf(character);
    }
  }
  return total + digits;
}
