import { RADII, SIZES } from '@shelfwyrm/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'style'> {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  size?: number;
}

export function IconButton({
  icon,
  label,
  isPrimary,
  isDisabled,
  size = SIZES.touchTarget,
  onPress,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        layoutStyles.center,
        isPrimary ? styles.primary : styles.secondary,
        { width: size, height: size },
        style,
      ]}
    >
      <Icon icon={icon} color={isPrimary ? 'onAccent' : 'text'} size={Math.round(size * 0.45)} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  primary: { borderRadius: RADII.pill, backgroundColor: palette.accent },
  secondary: {
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
    borderWidth: SIZES.border,
    borderColor: palette.border,
  },
}));
