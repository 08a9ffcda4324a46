import type { TFunction } from 'i18next';

import type { PersonReport, ReportBite } from '@/lib/domain/personReport';
import { createFormatters, type Formatters } from '@/lib/i18n/createFormatters';
import type { Language } from '@/lib/i18n/language';

export interface ReportOptions {
  language: Language;
  t: TFunction;
  generatedAt: Date;
  /** The base64 JPEG of each photo to print. */
  jpegsByPhotoId: Map<string, string>;
}

/** The first parameter of every function that renders a part of one person's pages. */
export interface ReportContext extends PersonReport, ReportOptions, Formatters {
  bitesById: Map<string, ReportBite>;
  /** True when more than one of `bites` is selected. */
  hasSeveralSections: boolean;
}

export function createReportContext(report: PersonReport, options: ReportOptions): ReportContext {
  const { language, t } = options;
  const formatters = createFormatters(language, t);
  return {
    ...report,
    ...options,
    ...formatters,
    bitesById: new Map(report.bites.map((bite) => [bite.id, bite])),
    hasSeveralSections: report.bites.filter(({ isSelected }) => isSelected).length > 1,
    // The report uses the clinical term for a stiff neck.
    formatSymptom: (symptom) =>
      symptom.code === 'stiff_neck'
        ? `${t('report.neckStiffness')} ${formatters.formatSymptomDetails(symptom)}`
        : formatters.formatSymptom(symptom),
  };
}
