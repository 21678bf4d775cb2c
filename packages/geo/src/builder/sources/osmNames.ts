import type { OsmTags } from './readOsmExtract';

/** Unknown values are empty strings. */
export interface BilingualName {
  name: string;
  nameZh: string;
}

export function getBilingualName(tags: OsmTags): BilingualName {
  const localName = tags.name?.trim() ?? '';
  const isLocalNameChinese = /\p{Script=Han}/u.test(localName);
  const chineseName = tags['name:zh'] ?? tags['name:zh-Hant'] ?? tags['name:zh-Hans'];
  return {
    name: tags['name:en'] ?? (localName === chineseName || (isLocalNameChinese && !chineseName) ? '' : localName),
    nameZh: chineseName ?? (isLocalNameChinese ? localName : ''),
  };
}
