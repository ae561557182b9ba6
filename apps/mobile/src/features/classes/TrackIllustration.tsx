import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import { illustrationColors } from '@/theme';

const WIDTH = 240;
const HEIGHT = 148;
const LANE_WIDTH = 12;
const FIELD_INSET = 3 * LANE_WIDTH;

function Oval({ inset, fill = 'none' }: { inset: number; fill?: string }): ReactElement {
  const height = HEIGHT - 2 * inset;
  return (
    <Rect
      x={inset}
      y={inset}
      width={WIDTH - 2 * inset}
      height={height}
      rx={height / 2}
      fill={fill}
    />
  );
}

/** A running track around a pitch, with three runners. */
export function TrackIllustration(): ReactElement {
  const { track, field, line } = illustrationColors;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Oval inset={0} fill={track} />
        <G stroke={line} strokeWidth={2}>
          <Oval inset={LANE_WIDTH} />
          <Oval inset={2 * LANE_WIDTH} />
          <Oval inset={FIELD_INSET} fill={field} />
          <Line x1={WIDTH / 2} x2={WIDTH / 2} y1={FIELD_INSET} y2={HEIGHT - FIELD_INSET} />
          <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={15} fill="none" />
          <Line x1={162} x2={162} y1={HEIGHT - FIELD_INSET} y2={HEIGHT} />
        </G>
        <G fill={line}>
          <Circle cx={140} cy={HEIGHT - 2.5 * LANE_WIDTH} r={3.5} />
          <Circle cx={106} cy={HEIGHT - 1.5 * LANE_WIDTH} r={3.5} />
          <Circle cx={122} cy={HEIGHT - 0.5 * LANE_WIDTH} r={3.5} />
        </G>
      </Svg>
    </View>
  );
}
