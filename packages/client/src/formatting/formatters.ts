import { TZDate } from '@date-fns/tz';
import { formatMoney, SECOND_MS, type EpochMs, type Language, type LocalizedText, type Market } from '@oriole/domain';
import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import type { TFunction } from 'i18next';

interface DatePatterns {
  locale: Locale;
  time: string;
  date: string;
  dateWithYear: string;
}

const CHINESE_PATTERNS = { time: 'aaah:mm', date: 'M月d日 EEE', dateWithYear: 'yyyy年M月d日' };

const DATE_PATTERNS: Record<Language, DatePatterns> = {
  en: { locale: enUS, time: 'h:mm aaa', date: 'EEE d MMM', dateWithYear: 'd MMM yyyy' },
  'zh-Hant': { locale: zhTW, ...CHINESE_PATTERNS },
  'zh-Hans': { locale: zhCN, ...CHINESE_PATTERNS },
};

export type FormatMarket = Pick<Market, 'currencySymbol' | 'roundingUnit' | 'timeZone'>;

/** Amounts use the market's currency, and times its time zone. */
export interface Formatters {
  /** `S$25.00`, `−S$5.00` */
  formatAmount: (amount: number) => string;
  /** `+S$120.00`, `−S$25.00` */
  formatSignedAmount: (amount: number) => string;
  /** `9:41 am` */
  formatTime: (time: EpochMs) => string;
  /** `Fri 15 Jan`, or `15 Jan 2026` in another year */
  formatDate: (time: EpochMs) => string;
  /** `Today`, `Yesterday`, `Tomorrow` or the date */
  formatDay: (time: EpochMs) => string;
  /** `Today, 9:41 am` */
  formatDayAndTime: (time: EpochMs) => string;
  /** Any date-fns pattern, such as `EEE`. */
  formatPattern: (time: EpochMs, pattern: string) => string;
  /** `850 m`, `4.8 km` */
  formatDistance: (distanceM: number) => string;
  /** `15 min`, `1 h 5 min`; never less than a minute */
  formatDuration: (durationS: number) => string;
  /** Selects the user's language. */
  localize: (text: LocalizedText) => string;
}

interface FormatterContext {
  market: FormatMarket;
  language: Language;
  t: TFunction;
  getNow: () => EpochMs;
}

/** `4:42`; never negative. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function formatDistance(distanceM: number, t: TFunction): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000
    ? t('catalog.units.metres', { value: roundedM })
    : t('catalog.units.kilometres', { value: (distanceM / 1000).toFixed(1) });
}

function formatDuration(durationS: number, t: TFunction): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('catalog.units.minutes', { minutes });
  }
  return minutes === 0 ? t('catalog.units.hours', { hours }) : t('catalog.units.hoursAndMinutes', { hours, minutes });
}

export function createFormatters({ market, language, t, getNow }: FormatterContext): Formatters {
  const patterns = DATE_PATTERNS[language];
  const toMarketDate = (time: EpochMs): TZDate => new TZDate(time, market.timeZone);
  const formatPattern = (time: EpochMs, pattern: string): string =>
    format(toMarketDate(time), pattern, { locale: patterns.locale });

  function formatDate(time: EpochMs): string {
    const isCurrentYear = toMarketDate(time).getFullYear() === toMarketDate(getNow()).getFullYear();
    return formatPattern(time, isCurrentYear ? patterns.date : patterns.dateWithYear);
  }

  function formatDay(time: EpochMs): string {
    const dayOffset = differenceInCalendarDays(toMarketDate(time), toMarketDate(getNow()));
    const dayName = (['yesterday', 'today', 'tomorrow'] as const)[dayOffset + 1];
    return dayName ? t(`catalog.days.${dayName}`) : formatDate(time);
  }

  return {
    formatAmount: (amount) => formatMoney(amount, market),
    formatSignedAmount: (amount) => `${amount > 0 ? '+' : ''}${formatMoney(amount, market)}`,
    formatTime: (time) => formatPattern(time, patterns.time),
    formatDate,
    formatDay,
    formatDayAndTime: (time) =>
      t('catalog.days.dayAndTime', { day: formatDay(time), time: formatPattern(time, patterns.time) }),
    formatPattern,
    formatDistance: (distanceM) => formatDistance(distanceM, t),
    formatDuration: (durationS) => formatDuration(durationS, t),
    localize: (text) => text[language],
  };
}
