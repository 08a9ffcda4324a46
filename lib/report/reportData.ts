import type { TFunction } from 'i18next';

import type { BiteDetail, Photo } from '@/lib/domain/entities';
import type { Formatters } from '@/lib/i18n/createFormatters';

export interface EmbeddedPhoto extends Photo {
  jpegBase64: string;
}

export interface ReportBite extends BiteDetail {
  /** The subset of `photos` that is printed, in time order. */
  embeddedPhotos: EmbeddedPhoto[];
}

/** The first parameter of every function that renders a part of the report. */
export interface ReportContext extends Formatters {
  t: TFunction;
  generatedAt: Date;
}
