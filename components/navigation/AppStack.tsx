import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { getRouteOptions, isModalRoute } from '@/constants/navigation';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/lib/hooks/useTheme';

/** iOS also presents each screen above a modal as a modal, without a back button. */
function isPresentedAsModal(routes: { key: string; name: string }[], routeKey: string): boolean {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  return routes.slice(0, routeIndex + 1).some(({ name }) => isModalRoute(name));
}

/** The native stack of the root and of each tab, with the header defined once. */
export function AppStack(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderCloseButton(): ReactElement {
    return <IconButton icon="close" label={t('common.close')} onPress={router.back} />;
  }

  return (
    <Stack
      screenOptions={({ route, navigation }) => ({
        title: '',
        headerShadowVisible: false,
        headerTitleAlign: 'center',
        headerBackButtonDisplayMode: 'minimal',
        headerBackTitle: t('common.back'),
        headerTintColor: colors.accent,
        headerStyle: { backgroundColor: colors.background },
        headerTitleStyle: { color: colors.text, fontFamily: FONT_FAMILIES.semiBold, fontSize: 17 },
        headerLeft: isPresentedAsModal(navigation.getState().routes, route.key)
          ? renderCloseButton
          : undefined,
        contentStyle: { backgroundColor: colors.background },
        ...getRouteOptions(route.name),
      })}
    />
  );
}
