import { getDistanceM, type Coordinate, type Place, type SavedAddress, type StopAddress } from '@oriole/domain';
import { joinDetails } from '../formatting';
import { pickStopAddress, toPlace } from './draft';
import { getAddressKey } from './recentAddresses';

/** Keeps the search results in view when many saved or recent addresses match the text. */
const MAX_KNOWN_MATCH_COUNT = 4;

export interface AddressSuggestion {
  key: string;
  kind: 'saved' | 'recent' | 'result';
  title: string;
  subtitle: string;
  place: Place;
  /** The unit, contact and note of a saved or recent address. */
  details: StopAddress | null;
  distanceM: number | null;
}

export interface SuggestionSources {
  text: string;
  savedAddresses: SavedAddress[];
  recentAddresses: StopAddress[];
  /** Left out of the recent addresses until the user types, so that the list shows who remains to be added. */
  draftStops: StopAddress[];
  results: Place[];
  near: Coordinate | null;
}

type KnownAddress = StopAddress & { kind: 'saved' | 'recent'; label: string };

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

function listTerms(text: string): string[] {
  return normalizeText(text).split(/\s+/).filter(Boolean);
}

/** A sender knows a regular recipient by name or phone as well as by address. */
function listKnownMatches({ text, savedAddresses, recentAddresses, draftStops }: SuggestionSources): KnownAddress[] {
  const terms = listTerms(text);
  const omittedKeys = new Set([...savedAddresses, ...(terms.length === 0 ? draftStops : [])].map(getAddressKey));
  const knownAddresses = [
    ...savedAddresses.map((address): KnownAddress => ({ ...address, kind: 'saved' })),
    ...recentAddresses
      .filter((address) => !omittedKeys.has(getAddressKey(address)))
      .map((address): KnownAddress => ({ ...address, kind: 'recent', label: '' })),
  ];
  const matches = knownAddresses.filter(({ label, title, address, contactName, contactPhone }) => {
    const searchableText = normalizeText([label, title, address, contactName, contactPhone].join(' '));
    return terms.every((term) => searchableText.includes(term));
  });
  return terms.length === 0 ? matches : matches.slice(0, MAX_KNOWN_MATCH_COUNT);
}

/** Matching saved addresses, then recent ones, then the server's results. */
export function listAddressSuggestions(sources: SuggestionSources): AddressSuggestion[] {
  const { results, near } = sources;
  const knownSuggestions = listKnownMatches(sources).map((known) => ({
    kind: known.kind,
    title: known.label || known.title,
    subtitle: joinDetails(known.label && known.title, known.unit, known.contactName),
    place: toPlace(known),
    details: pickStopAddress(known),
  }));
  const resultSuggestions = results.map(({ lat, lng, title, subtitle }) => ({
    kind: 'result' as const,
    title,
    subtitle,
    place: { lat, lng, title, subtitle },
    details: null,
  }));
  return [...knownSuggestions, ...resultSuggestions].map((suggestion, index) => ({
    ...suggestion,
    key: `${index}:${suggestion.title}`,
    distanceM: near && getDistanceM(near, suggestion.place),
  }));
}

/** Splits `title` around the first occurrence of the typed `text`, for emphasis. */
export function splitByMatch(title: string, text: string): { text: string; isMatch: boolean }[] {
  const typedText = text.trim().toLowerCase();
  const startIndex = title.toLowerCase().indexOf(typedText);
  if (startIndex === -1) {
    return [{ text: title, isMatch: false }];
  }
  const endIndex = startIndex + typedText.length;
  return [
    { text: title.slice(0, startIndex), isMatch: false },
    { text: title.slice(startIndex, endIndex), isMatch: true },
    { text: title.slice(endIndex), isMatch: false },
  ].filter((part) => part.text !== '');
}
