import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes } from '@/theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch with a 44 pt target, which the platform's Switch lacks. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.target, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.switchTrack },
  activeTrack: { backgroundColor: colors.accentFill, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.switchThumb },
}));
