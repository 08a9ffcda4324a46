import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CameraScene } from '@/components/illustrations/states/CameraScene';
import { EmptyState } from '@/components/ui/EmptyState';
import { MaxFontScaleContext } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

import { CameraLayout } from './CameraLayout';

interface CameraMessageProps {
  messageGroup: 'permission' | 'denied' | 'unavailable';
  actions: ReactNode;
  children?: ReactNode;
}

/** A state without a preview: why there is none, and the actions that lead to it. */
export function CameraMessage({
  messageGroup,
  actions,
  children,
}: CameraMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CameraLayout footer={actions}>
      <ScrollView contentContainerStyle={styles.content}>
        <MaxFontScaleContext value={undefined}>
          <EmptyState
            illustration={<CameraScene />}
            title={t(`camera.${messageGroup}.title`)}
            message={t(`camera.${messageGroup}.message`)}
          >
            {children}
          </EmptyState>
        </MaxFontScaleContext>
      </ScrollView>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
