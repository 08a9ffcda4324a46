import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MaxFontScaleContext, Text } from '@/components/ui/Text';
import type { TickLabel } from '@/lib/domain/analysisResult';

/** A caption is a third of the card wide, and must stay beneath its tick. */
const MAX_CAPTION_FONT_SCALE = 1.2;

interface SizeCaptionProps {
  label: TickLabel;
}

export function SizeCaption({ label }: SizeCaptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MaxFontScaleContext value={MAX_CAPTION_FONT_SCALE}>
      <Text variant="label" align="center">
        {t(`analysis.sizes.${label}.length`)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t(`analysis.sizes.${label}.name`)}
      </Text>
    </MaxFontScaleContext>
  );
}
