import path from 'node:path';

import sharp from 'sharp';

import { COLORS } from '@/constants/colors';

const ICON_DIRECTORY = 'assets/icons';
const MARK_PATH = path.join(ICON_DIRECTORY, 'mark.svg');

/** Android launchers never mask the central 66 dp circle of a 108 dp layer. */
const ADAPTIVE_SAFE_ZONE_RATIO = 66 / 108;
const ADAPTIVE_MARK_RATIO = ADAPTIVE_SAFE_ZONE_RATIO * 0.92;

interface IconVariant {
  fileName: string;
  /** Edge length in pixels. */
  size: number;
  /** Edge length of the mark's view box, relative to `size`. */
  markRatio: number;
  /** Transparent when omitted. */
  background?: string;
  isWhite?: boolean;
}

const ICON_VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', size: 1024, markRatio: 0.88, background: COLORS.dark.background },
  { fileName: 'adaptive-icon.png', size: 1024, markRatio: ADAPTIVE_MARK_RATIO },
  { fileName: 'monochrome-icon.png', size: 1024, markRatio: ADAPTIVE_MARK_RATIO, isWhite: true },
  { fileName: 'notification-icon.png', size: 96, markRatio: 1, isWhite: true },
  { fileName: 'splash-icon.png', size: 1024, markRatio: 0.94 },
];

async function writeIcon({
  fileName,
  size,
  markRatio,
  background,
  isWhite,
}: IconVariant): Promise<void> {
  const margin = Math.round((size * (1 - markRatio)) / 2);
  const mark = await sharp(MARK_PATH)
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .toBuffer();

  // A second pipeline, because sharp applies `flatten` before `extend` regardless of call order.
  const icon = sharp(mark);
  if (isWhite) icon.linear(0, 255);
  if (background !== undefined) icon.flatten({ background });

  const outputPath = path.join(ICON_DIRECTORY, fileName);
  await icon.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(`Wrote ${outputPath}`);
}

void Promise.all(ICON_VARIANTS.map(writeIcon));
