import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { DraftAnalysis } from '@/lib/domain/photo';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { ResultPills } from './ResultPills';

interface ResultHeadingProps {
  analysis: DraftAnalysis;
  title: string;
}

export function ResultHeading({ analysis, title }: ResultHeadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <PhotoImage photo={analysis} description={t('analysis.image')} style={styles.image} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <ResultPills result={analysis} style={styles.pills} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  // The border separates a black or white photo from the background.
  image: {
    width: '32%',
    aspectRatio: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  pills: { alignSelf: 'stretch', justifyContent: 'center' },
}));
