import type { KeypadMode } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { createThemedStyles, radius, sizes } from '@/theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const LAST_ROWS: Record<KeypadMode, string[]> = {
  integer: ['', '0', 'backspace'],
  decimal: ['.', '0', 'backspace'],
  time: [':', '.', '0', 'backspace'],
};
const COMPACT_WINDOW_HEIGHT = 720;
const KEY_GAP = 6;

interface NumericKeypadProps {
  mode: KeypadMode;
  /** Receives a key for `applyKeypadKey`. */
  onKeyPress: (key: string) => void;
}

export function NumericKeypad({ mode, onKeyPress }: NumericKeypadProps): ReactElement {
  const styles = useStyles();
  const { t, decimalSeparator } = useLocale();
  const { triggerHaptic } = useServices();
  const height = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? sizes.target : sizes.button;

  const renderKey = (key: string): ReactElement => {
    if (key === '') return <View key={key} style={styles.spacer} />;
    const isBackspace = key === 'backspace';
    const isHalfWidth = mode === 'time' && (key === ':' || key === '.');
    return (
      <Touchable
        key={key}
        aria-label={isBackspace ? t('common.keypad.backspace') : undefined}
        onPress={() => {
          triggerHaptic();
          onKeyPress(key);
        }}
        style={[styles.key, { height }, isHalfWidth && styles.halfKey]}
      >
        {isBackspace ? (
          <Icon name="backspace-outline" />
        ) : (
          <Text variant="title">{key === '.' ? decimalSeparator : key}</Text>
        )}
      </Touchable>
    );
  };

  return (
    <Column style={styles.keypad}>
      {[...DIGIT_ROWS, LAST_ROWS[mode]].map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  spacer: { flexGrow: 2, flexBasis: KEY_GAP },
  // A full key spans two half keys and the gap between them.
  key: {
    flexGrow: 2,
    flexBasis: KEY_GAP,
    borderRadius: radius.md,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halfKey: { flexGrow: 1, flexBasis: 0 },
}));
