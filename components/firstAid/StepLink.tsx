import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import type { GuideAnswers } from '@/lib/hooks/useGuideAnswers';

import type { StepLinkId } from './stepContent';

const LINKS: Record<StepLinkId, { icon: IconName; openLink: (answers: GuideAnswers) => void }> = {
  tweezers: { icon: 'tools', openLink: (answers) => answers.changeTool('tweezers') },
  noTool: { icon: 'hand', openLink: (answers) => answers.openRemovalHelp('/help/no-tool') },
  stuck: { icon: 'help', openLink: (answers) => answers.openRemovalHelp('/help/stuck') },
  remnant: { icon: 'help', openLink: () => router.navigate('/help/remnant') },
  doctor: { icon: 'doctor', openLink: () => router.navigate('/help/doctor') },
};

interface StepLinkProps {
  linkId: StepLinkId;
  answers: GuideAnswers;
  isCompact: boolean;
  style: StyleProp<ViewStyle>;
}

export function StepLink({ linkId, answers, isCompact, style }: StepLinkProps): ReactElement {
  const { t } = useTranslation();
  const { icon, openLink } = LINKS[linkId];
  return (
    <Touchable onPress={() => openLink(answers)} style={[styles.link, style]}>
      <Icon name={icon} size={isCompact ? 18 : 22} />
      <Text
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color="accent"
        style={styles.label}
      >
        {t(`guides.links.${linkId}`)}
      </Text>
      <Icon name="chevronRight" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
