import { NEAR_TARGET_DEVIATION, ON_TARGET_DEVIATION } from '@chalkline/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, useTheme } from '@/theme';

const BAND_WIDTH = 64;
const MARKER_WIDTH = 4;
const MAX_DEVIATION = 0.15;

/** Maps a deviation to a position from 0 (slowest) to 1 (fastest). */
function getPosition(deviation: number): number {
  return Math.min(1, Math.max(0, 0.5 - deviation / (2 * MAX_DEVIATION)));
}

const BOUNDARIES = [
  NEAR_TARGET_DEVIATION,
  ON_TARGET_DEVIATION,
  -ON_TARGET_DEVIATION,
  -NEAR_TARGET_DEVIATION,
].map(getPosition);
// Each boundary appears twice, so that the colour changes there without blending.
const LOCATIONS = [0, 0, ...BOUNDARIES.flatMap((position) => [position, position])] as const;

/** The red, amber and green bands around a target, with a marker at a lap's `deviation`. */
export function DeviationBand({ deviation }: { deviation: number }): ReactElement {
  const styles = useStyles();
  const { danger, warning, success } = useTheme().colors;
  return (
    <View aria-hidden style={styles.container}>
      <LinearGradient
        colors={[
          danger,
          danger,
          danger,
          warning,
          warning,
          success,
          success,
          warning,
          warning,
          danger,
        ]}
        locations={LOCATIONS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.band}
      />
      <View
        style={[styles.marker, { left: getPosition(deviation) * (BAND_WIDTH - MARKER_WIDTH) }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: BAND_WIDTH, height: 16, justifyContent: 'center' },
  band: { height: 6, borderRadius: radius.pill, opacity: 0.7 },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
