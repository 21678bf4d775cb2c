import { TEXT_LIMITS } from '@oriole/domain';
import { normalizeText } from './normalizeText';
import { splitTokens, tokenize } from './tokenize';

export interface ParsedToken {
  text: string;
  /** A country, or a word such as "Block": it helps when an entry has it, and an entry need not have it. */
  isOptional: boolean;
  /** True when a space or punctuation comes before it, so that it forms no term with the previous Han character. */
  isAfterSeparator: boolean;
  /** Set on the last token, which may be unfinished: its text before abbreviations were expanded. */
  prefix: string | null;
}

const MAX_TOKEN_COUNT = 40;

/** Parts of an address that lie inside a building or duplicate the district. The data has none of them. */
const IGNORED_PATTERNS = [
  /#\s*[a-z]?\d+[a-z]?\s*[-–]\s*\d+[a-z]?(?:\/\d+)*/g, // #05-123
  /\b(?:unit|flat|flt|room|rm|suite|shop|level|lvl|floor|apt)\b\.?\s*(?:no\b\.?\s*)?#?(?:[a-z]?\d+[a-z]?(?:-\d+)?|[a-z])\b/g,
  /(?<![a-z\d])(?:\d{1,3}|[ul]?g|m|b\d?)\s*\/\s*f\b/g, // 12/F
  /\b(?:\d{1,3}(?:st|nd|rd|th)?|ground)\s*(?:floor|flr|fl)\b/g,
  /(?<![\d-])(?:0\d|b\d)-\d{2,4}[a-z]?\b/g, // 05-123
  /(?<=号[\s,]*)(?:\d{1,2}f|b\d)(?:[-之]\d+)?(?![a-z\d])/g, // 號5F
  /(?:地下|b)?\d{1,3}[楼层](?:[-之]\d+)?/g, // 5樓之2
  /(?:[a-z]?\d{1,4}[a-z]?|[a-z])号?[室铺]|(?<=号)地下室?/g, // A室
  /\d+邻/g,
  /(?<![\d-])\d{3}(?:-?\d{2,3})?(?=\s*(?:台湾|台北[市县]|新北市))|(?<=(?:台北|新北)市\s*)\d{3,6}(?=\s*\p{Script=Han}{2}区)/gu,
  /\bs(?=\s*\(?\d{6})/g, // S(560123)
  /\+\d{2,3}[\s-]?\d{3,4}[\s-]?\d{3,6}(?:[\s-]\d{3})?/g, // a phone number
];

const OPTIONAL_WORDS = [
  'block|blk|no|number|the|district',
  '(?:republic of )?singapore|spore|sg',
  'hong ?kong(?: island| sar)?|hk|kowloon|kln|new territories|n\\.?t|china',
  '(?:new )?taipei(?: city)?|taiwan',
];

const OPTIONAL_HAN_WORDS = [
  '新加坡',
  '中国|香港(?:特别行政区|岛)?|九龙|新界|港铁',
  '台湾省?|中华民国|台北[市县]?|新北市?|捷运',
  '(?<=区\\s*)\\p{Script=Han}{2}里', // a Taiwanese village, between the district and the street
];

/** `cityNames` become optional words, so that a new city needs no change here. */
export function createQueryParser(cityNames: string[]): (query: string) => ParsedToken[] {
  const cityPatterns = cityNames.map((name) => splitTokens(normalizeText(name)).join('\\W*')).filter(Boolean);
  const words = [...OPTIONAL_WORDS, ...OPTIONAL_HAN_WORDS, ...cityPatterns].join('|');
  const optionalPattern = new RegExp(`((?<![a-z])(?:${words})(?![a-z]))`, 'u');

  return (query) => {
    const normalizedQuery = normalizeText(query.slice(0, TEXT_LIMITS.searchQuery)).replace(/\s+/g, ' ');
    const strippedQuery = IGNORED_PATTERNS.reduce((text, pattern) => text.replace(pattern, ' '), normalizedQuery);
    // A shop may be called "Level 33" or "Room 18".
    const text = splitTokens(strippedQuery).length > 0 ? strippedQuery : normalizedQuery;

    // split() puts the captured matches at the odd indexes.
    const tokens = text
      .split(optionalPattern)
      .flatMap((part, partIndex) => parsePart(part, partIndex % 2 === 1))
      .filter((token, index, all) => token.text !== 'station' || all[index - 1]?.text !== token.text)
      .slice(0, MAX_TOKEN_COUNT);
    // 號 ends a house number, so nothing is left to complete.
    const lastTypedToken = /\d号\W*$/.test(text) ? null : (splitTokens(text).at(-1) ?? null);
    const hasRequiredToken = tokens.some((token) => !token.isOptional);
    return tokens.map((token, index) => ({
      ...token,
      isOptional: token.isOptional && hasRequiredToken,
      prefix: index === tokens.length - 1 ? lastTypedToken : null,
    }));
  };
}

function parsePart(part: string, isOptional: boolean): ParsedToken[] {
  return part.split(/[\s,;()]/).flatMap((chunk, chunkIndex) =>
    tokenize(chunk).map((text, index) => ({
      text,
      isOptional,
      isAfterSeparator: chunkIndex > 0 && index === 0,
      prefix: null,
    })),
  );
}
