import type { ReactElement } from 'react';
import { createThemedStyles, radius, sizes } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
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
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        isFilled && styles.filled,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={isFilled ? 'text' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.control },
  disabled: { opacity: 0.4 },
}));
