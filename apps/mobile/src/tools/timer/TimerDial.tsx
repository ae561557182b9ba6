import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useTheme, type ColorName } from '@/theme';

// The keyboard can reduce the area to nothing, and Android throws on a font size of 0.
const MIN_DIAMETER = 80;
const MAX_DIAMETER = 460;
const DEFAULT_DIAMETER = 240;
const RADIUS = 47;
const STROKE_WIDTH = 4.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// The share of the diameter that the time spans, divided by a digit's width in ems.
const TIME_WIDTH_RATIO = 1.25;
const MIN_CHARACTER_COUNT = 4.5;

interface TimerDialProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  label: string;
  time: string;
  children?: ReactNode;
}

/** A ring around a time, as large as the remaining space allows. */
export function TimerDial({
  fraction,
  color,
  label,
  time,
  children,
}: TimerDialProps): ReactElement {
  const { colors } = useTheme();
  const [diameter, setDiameter] = useState(DEFAULT_DIAMETER);
  const fontSize = (diameter * TIME_WIDTH_RATIO) / Math.max(MIN_CHARACTER_COUNT, time.length);
  const circle = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 &&
        setDiameter(Math.max(MIN_DIAMETER, Math.min(MAX_DIAMETER, layout.width, layout.height)))
      }
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
          <Circle {...circle} stroke={colors.control} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color === 'accent' ? 'accentFill' : color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform="rotate(-90 50 50)"
            />
          )}
        </Svg>
      </View>
      <Text variant="overline" color={color} aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <Text
        role="timer"
        variant="display"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {time}
      </Text>
      <Text variant="strong" color="textSecondary" style={styles.caption}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 15, lineHeight: 20 },
  caption: { minHeight: 20 },
});
