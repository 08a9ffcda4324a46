import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';

import { getDayOffset, type BiteTimeFields } from '@/lib/domain/biteTimes';
import type { GroupSymptom } from '@/lib/domain/checkInGroups';
import type { BiteSummary, Symptom } from '@/lib/domain/entities';
import { getEpochDay, getWallClock, type Time } from '@/lib/domain/recordedTime';

import type { Language } from './language';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const MAX_DURATION_IN_HOURS = 72;

const LOCALE_FORMATS = {
  en: { locale: enGB, dayPattern: 'd', decimalSeparator: '.' },
  de: { locale: de, dayPattern: 'd.', decimalSeparator: ',' },
};

type BodySiteFields = Pick<BiteSummary, 'bodySite' | 'bodySide'>;

export interface Formatters {
  /** 31 May 2027 */
  formatDate: (time: Time) => string;
  /** 3 Jun in the year of `now`, otherwise 3 Jun 2026 */
  formatRecentDate: (time: Time, now: Date) => string;
  /** 3 Jun */
  formatShortDate: (time: Time) => string;
  /** 3 Jun 2027 */
  formatMediumDate: (time: Time) => string;
  /** 16:20 */
  formatTime: (time: Time) => string;
  /** 31 May 2027, 16:20 */
  formatDateTime: (time: Time) => string;
  /** 3 Jun 2027, 16:20 */
  formatMediumDateTime: (time: Time) => string;
  /** Today, 16:20 on the date of `now`, otherwise 3 Jun, 16:20 */
  formatRecentDateTime: (time: Time, now: Date) => string;
  /** Day 14. After a journey west, the date can precede that of the bite, which is still day 0. */
  formatDay: (bite: BiteTimeFields, time: Time) => string;
  /** Unrounded, so that 4.96 never reads as the threshold of 5. */
  formatNumber: (value: number) => string;
  /** 3.5 cm */
  formatDiameter: (diameterCm: number) => string;
  /** 38.9 °C */
  formatTemperature: (temperatureCelsius: number) => string;
  /** 45 min, 3 h or 4 days */
  formatDuration: (minutes: number) => string;
  /** Behind the left knee */
  formatBodySite: (bite: BodySiteFields) => string;
  /** Behind the left knee · Mia */
  formatBiteTitle: (bite: BodySiteFields & Pick<BiteSummary, 'personName'>) => string;
  /** (mild, 3.5 cm) */
  formatSymptomDetails: (symptom: Symptom) => string;
  /** Expanding rash (mild, 3.5 cm) */
  formatSymptom: (symptom: Symptom) => string;
  /** Left arm: Redness (mild). The site is omitted for the bite with `shownBiteId`. */
  formatGroupSymptom: (symptom: GroupSymptom, shownBiteId?: string) => string;
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const { locale, dayPattern, decimalSeparator } = LOCALE_FORMATS[language];

  function formatDate(time: Time): string {
    return format(getWallClock(time), `${dayPattern} MMMM yyyy`, { locale });
  }

  function formatMediumDate(time: Time): string {
    return format(getWallClock(time), `${dayPattern} MMM yyyy`, { locale });
  }

  function formatShortDate(time: Time): string {
    return format(getWallClock(time), `${dayPattern} MMM`, { locale });
  }

  function formatTime(time: Time): string {
    return format(getWallClock(time), 'p', { locale });
  }

  function formatRecentDate(time: Time, now: Date): string {
    return getWallClock(time).getFullYear() === now.getFullYear()
      ? formatShortDate(time)
      : formatMediumDate(time);
  }

  function formatRecentDateTime(time: Time, now: Date): string {
    const date =
      getEpochDay(time) === getEpochDay(now) ? t('terms.today') : formatRecentDate(time, now);
    return `${date}, ${formatTime(time)}`;
  }

  function formatNumber(value: number): string {
    return String(value).replace('.', decimalSeparator);
  }

  function formatDiameter(diameterCm: number): string {
    return `${formatNumber(diameterCm)}\u00a0cm`;
  }

  function formatTemperature(temperatureCelsius: number): string {
    return `${formatNumber(temperatureCelsius)}\u00a0°C`;
  }

  function formatBodySite({ bodySite, bodySide }: BodySiteFields): string {
    return bodySide === null
      ? t(`terms.bodySites.${bodySite}`)
      : t(`terms.sidedBodySites.${bodySide}.${bodySite}`);
  }

  function formatDuration(minutes: number): string {
    if (minutes < MINUTES_PER_HOUR) {
      return t('terms.duration.minutes', { count: minutes });
    }
    const hours = Math.round(minutes / MINUTES_PER_HOUR);
    if (hours < MAX_DURATION_IN_HOURS) {
      return t('terms.duration.hours', { count: hours });
    }
    return t('terms.duration.days', { count: Math.round(hours / HOURS_PER_DAY) });
  }

  function formatSymptomDetails({
    code,
    severity,
    rashDiameterCm,
    temperatureCelsius,
  }: Symptom): string {
    const details: string[] = [t(`terms.severities.grade${severity}`).toLowerCase()];
    if (rashDiameterCm !== null) {
      details.push(formatDiameter(rashDiameterCm));
    } else if (temperatureCelsius !== null) {
      details.push(formatTemperature(temperatureCelsius));
    } else if (code === 'expanding_rash') {
      details.push(t('terms.notMeasured'));
    }
    return `(${details.join(', ')})`;
  }

  function formatSymptom(symptom: Symptom): string {
    const name = symptom.otherText ?? t(`terms.symptoms.${symptom.code}`);
    return `${name} ${formatSymptomDetails(symptom)}`;
  }

  return {
    formatDate,
    formatRecentDate,
    formatShortDate,
    formatMediumDate,
    formatTime,
    formatDateTime: (time) => `${formatDate(time)}, ${formatTime(time)}`,
    formatMediumDateTime: (time) => `${formatMediumDate(time)}, ${formatTime(time)}`,
    formatRecentDateTime,
    formatDay: (bite, time) => t('terms.day', { dayOffset: Math.max(0, getDayOffset(bite, time)) }),
    formatNumber,
    formatDiameter,
    formatTemperature,
    formatDuration,
    formatBodySite,
    formatBiteTitle: (bite) => [formatBodySite(bite), bite.personName].filter(Boolean).join(' · '),
    formatSymptomDetails,
    formatSymptom,
    formatGroupSymptom: (symptom, shownBiteId) =>
      symptom.bite && symptom.bite.id !== shownBiteId
        ? `${formatBodySite(symptom.bite)}: ${formatSymptom(symptom)}`
        : formatSymptom(symptom),
  };
}
