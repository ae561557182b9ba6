import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { fonts, useTheme, type Tone } from '@/theme';

const HEIGHT = 150;
const PLOT_TOP = 26;
const PLOT_BOTTOM = HEIGHT - 42;
const BASELINE = HEIGHT - 24;
const SIDE_MARGIN = 22;
const REFERENCE_LABEL_WIDTH = 40;
const MIN_LABEL_SPACING = 44;

interface LineChartProps {
  /** Read by screen readers, followed by every point. */
  label: string;
  points: readonly { label: string; value: number; valueText: string; tone?: Tone }[];
  referenceLines?: readonly { label: string; value: number }[];
}

export function LineChart({ label, points, referenceLines = [] }: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const values = [...points, ...referenceLines].map((item) => item.value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const getY = (value: number): number =>
    PLOT_BOTTOM - (max === min ? 0.5 : (value - min) / (max - min)) * (PLOT_BOTTOM - PLOT_TOP);
  const left = SIDE_MARGIN + (referenceLines.length > 0 ? REFERENCE_LABEL_WIDTH : 0);
  const plotWidth = width - left - SIDE_MARGIN;
  const getX = (index: number): number =>
    left + (points.length === 1 ? 0.5 : index / (points.length - 1)) * plotWidth;
  const coordinates = points.map((point, index) => `${getX(index)},${getY(point.value)}`).join(' ');
  const labelStep = Math.max(1, Math.ceil(((points.length - 1) * MIN_LABEL_SPACING) / plotWidth));
  const axisFont = { fontFamily: fonts.regular, fontSize: 11, fill: colors.textSecondary };

  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...points.map((point) => `${point.label} ${point.valueText}`)].join(', ')}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {plotWidth > 0 && points.length > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id="chartArea" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accentFill} stopOpacity={0.3} />
              <Stop offset="1" stopColor={colors.accentFill} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {referenceLines.map((line) => (
            <G key={line.label}>
              <Line
                x1={REFERENCE_LABEL_WIDTH}
                x2={width}
                y1={getY(line.value)}
                y2={getY(line.value)}
                stroke={colors.border}
                strokeDasharray="4 4"
              />
              <SvgText {...axisFont} x={0} y={getY(line.value) + 4}>
                {line.label}
              </SvgText>
            </G>
          ))}
          <Polygon
            points={`${getX(0)},${BASELINE} ${coordinates} ${getX(points.length - 1)},${BASELINE}`}
            fill="url(#chartArea)"
          />
          <Polyline
            points={coordinates}
            fill="none"
            stroke={colors.accentFill}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points.map((point, index) => (
            <G key={index}>
              <Circle
                cx={getX(index)}
                cy={getY(point.value)}
                r={4.5}
                fill={colors[point.tone ?? 'accentFill']}
              />
              {(points.length - 1 - index) % labelStep === 0 && (
                <>
                  <SvgText
                    x={getX(index)}
                    y={getY(point.value) - 12}
                    textAnchor="middle"
                    fontFamily={fonts.semibold}
                    fontSize={12}
                    fill={colors.text}
                  >
                    {point.valueText}
                  </SvgText>
                  <SvgText {...axisFont} x={getX(index)} y={HEIGHT - 6} textAnchor="middle">
                    {point.label}
                  </SvgText>
                </>
              )}
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}
