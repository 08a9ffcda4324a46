import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ICONS } from '@/constants/icons';
import { TABS } from '@/constants/navigation';
import { useTheme } from '@/lib/hooks/useTheme';

/** Automatic content insets are off, because the screens apply the safe-area insets themselves. */
export function IosTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <NativeTabs
      backgroundColor={colors.surface}
      tintColor={colors.accent}
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      disableTransparentOnScrollEdge
    >
      {TABS.map((tab) => (
        <NativeTabs.Trigger key={tab.routeName} name={tab.routeName} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon
            sf={{ default: ICONS[tab.icon].sfSymbol, selected: ICONS[tab.selectedIcon].sfSymbol }}
          />
          <NativeTabs.Trigger.Label>{t(tab.labelKey)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
