import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';

import type { BiteSummary, Symptom } from '@/lib/domain/entities';

import type { Language } from './language';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const MAX_DURATION_IN_HOURS = 72;

const LOCALE_FORMATS = {
  en: { locale: enGB, dayPattern: 'd', decimalSeparator: '.' },
  de: { locale: de, dayPattern: 'd.', decimalSeparator: ',' },
};

type Time = string | Date;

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
  /** Unrounded, so that 4.96 never reads as the threshold of 5. */
  formatNumber: (value: number) => string;
  /** 3.5 cm */
  formatDiameter: (diameterCm: number) => string;
  /** 45 min, 3 h or 4 days */
  formatDuration: (minutes: number) => string;
  /** Behind the knee · Mia */
  formatBiteTitle: (bite: Pick<BiteSummary, 'bodySite' | 'personName'>) => string;
  /** (mild, 3.5 cm) */
  formatSymptomDetails: (symptom: Symptom) => string;
  /** Expanding rash (mild, 3.5 cm) */
  formatSymptom: (symptom: Symptom) => string;
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const { locale, dayPattern, decimalSeparator } = LOCALE_FORMATS[language];

  function formatDate(time: Time): string {
    return format(time, `${dayPattern} MMMM yyyy`, { locale });
  }

  function formatMediumDate(time: Time): string {
    return format(time, `${dayPattern} MMM yyyy`, { locale });
  }

  function formatShortDate(time: Time): string {
    return format(time, `${dayPattern} MMM`, { locale });
  }

  function formatTime(time: Time): string {
    return format(time, 'p', { locale });
  }

  function formatNumber(value: number): string {
    return String(value).replace('.', decimalSeparator);
  }

  function formatDiameter(diameterCm: number): string {
    return `${formatNumber(diameterCm)}\u00a0cm`;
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

  function formatSymptomDetails({ code, severity, rashDiameterCm }: Symptom): string {
    const details: string[] = [t(`terms.severities.grade${severity}`).toLowerCase()];
    if (code === 'expanding_rash') {
      details.push(
        rashDiameterCm === null ? t('terms.notMeasured') : formatDiameter(rashDiameterCm),
      );
    }
    return `(${details.join(', ')})`;
  }

  function formatSymptom(symptom: Symptom): string {
    const name = symptom.otherText ?? t(`terms.symptoms.${symptom.code}`);
    return `${name} ${formatSymptomDetails(symptom)}`;
  }

  return {
    formatDate,
    formatRecentDate: (time, now) =>
      isSameYear(time, now) ? formatShortDate(time) : formatMediumDate(time),
    formatShortDate,
    formatMediumDate,
    formatTime,
    formatDateTime: (time) => `${formatDate(time)}, ${formatTime(time)}`,
    formatMediumDateTime: (time) => `${formatMediumDate(time)}, ${formatTime(time)}`,
    formatNumber,
    formatDiameter,
    formatDuration,
    formatBiteTitle: ({ bodySite, personName }) =>
      [t(`terms.bodySites.${bodySite}`), personName].filter(Boolean).join(' · '),
    formatSymptomDetails,
    formatSymptom,
  };
}
