import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { SELF_TIMER_SECONDS } from '@/lib/hooks/useSelfTimer';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface TimerSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TimerSwitch({ isOn, onChange }: TimerSwitchProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={t('camera.timer.switch', { seconds: SELF_TIMER_SECONDS })}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.circle, isOn && styles.activeCircle]}
    >
      <Icon name="timer" size={22} color={isOn ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  activeCircle: { backgroundColor: colors.accent },
}));
