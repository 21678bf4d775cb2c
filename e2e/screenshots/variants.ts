import type { Variant } from './scenario';

const LARGE_PHONE = { target: 'phone', viewport: { width: 390, height: 844 } } as const;
const SMALL_PHONE = { target: 'phone', viewport: { width: 360, height: 640 } } as const;
const DESKTOP = { target: 'web', viewport: { width: 1440, height: 900 } } as const;

export const VARIANTS: readonly Variant[] = [
  { name: '390-en', language: 'en', ...LARGE_PHONE },
  { name: '390-zh', language: 'zh-Hant', ...LARGE_PHONE },
  { name: '360-en', language: 'en', ...SMALL_PHONE },
  { name: '360-zh', language: 'zh-Hant', ...SMALL_PHONE },
  { name: 'web-en', language: 'en', ...DESKTOP },
  { name: 'web-zh', language: 'zh-Hant', ...DESKTOP },
];
