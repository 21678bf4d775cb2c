import type { StaffTranslate } from '../locales';

export const NO_VALUE = '–';

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function formatShare(count: number, totalCount: number): string {
  return totalCount === 0 ? NO_VALUE : `${Math.round((100 * count) / totalCount)}%`;
}

export function formatMatchDuration(durationS: number | null, t: StaffTranslate): string {
  return durationS === null ? NO_VALUE : t('staff:units.seconds', { seconds: Math.round(durationS) });
}
