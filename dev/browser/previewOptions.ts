import { z } from 'zod';

import { PHOTO_DEFECTS } from '@/lib/domain/classifier/photoDefect';
import { ANALYSIS_LABELS } from '@/lib/domain/entities';

/** Gengenbach, in the designated Ortenaukreis. */
const DEFAULT_POSITION = '48.4044,8.0152,12';

const commaListSchema = z
  .string()
  .default('')
  .transform((text) => text.split(',').filter(Boolean));

const optionsSchema = z.object({
  scenario: z.enum(['empty', 'sample', 'large']).optional(),
  position: z
    .string()
    .default(DEFAULT_POSITION)
    .transform((text) => text.split(',').map(Number) as unknown)
    .pipe(z.tuple([z.number(), z.number(), z.number().optional()]))
    .transform(([lat, lon, accuracyMeters]) => ({
      lat,
      lon,
      accuracyMeters: accuracyMeters ?? null,
      isApproximate: false,
    })),
  /** Replaces the model with a fake that returns this label. */
  analysisLabel: z.enum(ANALYSIS_LABELS).optional(),
  /** Replaces the model with a fake that returns `uncertain` with this defect. */
  photoDefect: z.enum(PHOTO_DEFECTS).optional(),
  deniedPermissions: commaListSchema.pipe(z.array(z.enum(['camera', 'location', 'notifications']))),
  injectedFaults: commaListSchema.pipe(
    z.array(
      z.enum([
        'database',
        'newerDatabase',
        'slowDatabase',
        'write',
        'directory',
        'classifier',
        'location',
        'locationServices',
        'geometry',
        'camera',
        'capture',
        'print',
        'voice',
        'clock',
      ]),
    ),
  ),
});

export type PreviewOptions = z.output<typeof optionsSchema>;

/** Reads the query string, and removes `scenario` from it so that a reload keeps the stored journal. */
export function consumePreviewOptions(): PreviewOptions {
  const url = new URL(location.href);
  const options = optionsSchema.parse(Object.fromEntries(url.searchParams));
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  return options;
}
