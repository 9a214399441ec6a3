import { RADII, SIZES, SPACING } from '@shelfwyrm/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FOREGROUND_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  plain: 'accent',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof FOREGROUND_BY_VARIANT;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = FOREGROUND_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minHeight: SIZES.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.surfaceRaised },
  danger: { backgroundColor: palette.tones.danger.tint },
  plain: {},
}));
