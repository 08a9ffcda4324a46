import { z } from 'zod';

import type { Coordinates } from '@/lib/domain/risk/geometry';

import { readCsvRows } from './readCsvRows';

/** Accepts a decimal point or comma. Degrees are too small to have a thousands separator. */
function createDegreesSchema(maxDegrees: number): z.ZodType<number> {
  const message = `expected decimal degrees from -${maxDegrees} to ${maxDegrees}`;
  return z
    .string()
    .trim()
    .regex(/^[+-]?\d*[.,]?\d+(e[+-]?\d+)?$/i, message)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(message).min(-maxDegrees, message).max(maxDegrees, message));
}

export function readPoints(path: string): Coordinates[] {
  const rowSchema = z.object({ lat: createDegreesSchema(90), lon: createDegreesSchema(180) });
  return readCsvRows(path, ['lat', 'lon'], rowSchema);
}
