import { Tabs, type BottomTabBarButtonProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TABS } from '@/constants/navigation';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/lib/hooks/useTheme';

const TAB_BAR_HEIGHT = 64;

/** Gives a tab the app's pressed state and haptic. The tab bar's `onPress` ignores its event. */
function TabButton({
  children,
  style,
  onPress,
  ...buttonProps
}: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-label={buttonProps['aria-label']}
      aria-selected={buttonProps['aria-selected']}
      onPress={onPress as () => void}
      style={style}
    >
      {children}
    </Touchable>
  );
}

export function AndroidTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarButton: TabButton,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar has a fixed height, as the system's own navigation bars do.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semiBold,
          fontSize: 12,
          lineHeight: 16,
          marginHorizontal: -4,
          maxWidth: '120%',
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 4,
          backgroundColor: colors.surface,
          borderTopColor: colors.separator,
        },
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.routeName}
          name={tab.routeName}
          options={{
            title: t(tab.labelKey),
            tabBarAccessibilityLabel: t(tab.labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? tab.selectedIcon : tab.icon}
                size={24}
                color={focused ? 'accent' : 'textSecondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
