import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';

import { useDetailSummaries } from './useDetailSummaries';

/** The tallest native header, the top padding of the content and the bar with Save. */
const FRAME_HEIGHT = 64 + 8 + 81;

interface DetailsNoteProps {
  /** Of the summary rows in the scrolling content. */
  rowsLayout: { y: number; height: number };
}

/** Repeats the summary rows above Save when they need scrolling, so that no preset is saved unseen. */
export function DetailsNote({ rowsLayout }: DetailsNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const viewportHeight = useWindowDimensions().height - insets.top - insets.bottom - FRAME_HEIGHT;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { timeTitle, timeSummary, removalSummary, locationSummary } = useDetailSummaries();
  const rowCount = removalSummary === null ? 2 : 3;
  const filledHeight =
    removalSummary || locationSummary ? rowsLayout.height : rowsLayout.height / rowCount;
  if (rowsLayout.y + filledHeight <= viewportHeight || isKeyboardVisible) {
    return null;
  }
  const parts = [
    `${timeTitle}: ${timeSummary}`,
    removalSummary && `${t('biteForm.removal')}: ${removalSummary}`,
    locationSummary,
  ];
  return (
    <Text aria-hidden variant="caption" color="textSecondary" align="center">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
