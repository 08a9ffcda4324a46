import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { Icon } from './Icon';
import { Separator } from './Separator';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A flat surface with a separator between its children: a header and a body, or grouped rows. */
export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface CardHeaderProps {
  icon: IconName;
  title: string;
  accessory?: ReactNode;
}

export function CardHeader({ icon, title, accessory }: CardHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.headerTitle}>
        <Icon name={icon} size={18} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

export function CardBody({ children, style }: CardProps): ReactElement {
  return <View style={[useStyles().body, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  headerTitle: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.sm,
  },
  body: { gap: SPACING.md, padding: SPACING.lg },
}));
