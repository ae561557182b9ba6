import type { ReactElement } from 'react';
import { createThemedStyles, radius, sizes } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { filled: 'text', plain: 'textSecondary', accent: 'onAccentFill' } as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  size = sizes.target,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        variant !== 'plain' && styles[variant],
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.control },
  accent: { backgroundColor: colors.accentFill },
  disabled: { opacity: 0.4 },
}));
