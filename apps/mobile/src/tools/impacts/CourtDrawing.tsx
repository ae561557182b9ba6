import { COURT_BOUNDS, getZoneBounds, IMPACT_ZONES, type Impact } from '@chalkline/domain';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useLocale } from '@/hooks/useLocale';
import { courtColors, fonts, spacing, typography, useTheme } from '@/theme';

const MARKER_RADIUS = 7;
const LABEL_PROPS = {
  fontFamily: fonts.semibold,
  fontSize: typography.overline.fontSize,
  letterSpacing: typography.overline.letterSpacing,
};

interface CourtDrawingProps {
  width: number;
  height: number;
  impacts: readonly Impact[];
}

/** A disc for a shot that is in and a cross for one that is out; the latest has a ring. */
function ImpactMarkers({ width, height, impacts }: CourtDrawingProps): ReactElement {
  const { colors } = useTheme();
  const latestImpact = impacts.at(-1);
  return (
    <G>
      {impacts.map(({ isIn, x, y }, index) =>
        isIn ? (
          <Circle
            key={index}
            cx={x * width}
            cy={y * height}
            r={MARKER_RADIUS}
            fill={courtColors.impact}
            stroke={courtColors.impactOutline}
            strokeWidth={1.5}
          />
        ) : (
          <Path
            key={index}
            d={`M${x * width} ${y * height}m-6 -6l12 12m0 -12l-12 12`}
            stroke={colors.danger}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ),
      )}
      {latestImpact && (
        <Circle
          cx={latestImpact.x * width}
          cy={latestImpact.y * height}
          r={2 * MARKER_RADIUS}
          fill="none"
          stroke={latestImpact.isIn ? courtColors.line : colors.danger}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
}

/** The half of the court in which shots land, with the net at the bottom. */
export function CourtDrawing(props: CourtDrawingProps): ReactElement {
  const { width, height, impacts } = props;
  const { t } = useLocale();
  const { colors } = useTheme();
  const left = COURT_BOUNDS.left * width;
  const right = COURT_BOUNDS.right * width;
  const top = COURT_BOUNDS.top * height;
  const bottom = COURT_BOUNDS.bottom * height;
  const zoneHeight = (bottom - top) / IMPACT_ZONES.length;
  const marginLabelProps = {
    ...LABEL_PROPS,
    x: width / 2,
    fill: colors.textSecondary,
    textAnchor: 'middle',
  } as const;

  return (
    <Svg width={width} height={height}>
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        fill={courtColors.surface}
      />
      <Rect
        x={left}
        y={top + zoneHeight}
        width={right - left}
        height={zoneHeight}
        fill={courtColors.middleZone}
      />
      {[top + zoneHeight, bottom - zoneHeight].map((y) => (
        <Line
          key={y}
          x1={left}
          x2={right}
          y1={y}
          y2={y}
          stroke={courtColors.line}
          strokeOpacity={0.6}
          strokeWidth={1.5}
          strokeDasharray="5 6"
        />
      ))}
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        fill="none"
        stroke={courtColors.line}
        strokeWidth={2}
      />
      <Line
        x1={left - spacing.lg}
        x2={right + spacing.lg}
        y1={bottom}
        y2={bottom}
        stroke={colors.text}
        strokeWidth={5}
        strokeLinecap="round"
      />
      {IMPACT_ZONES.map((zone) => (
        <SvgText
          key={zone}
          {...LABEL_PROPS}
          x={left + spacing.sm}
          y={getZoneBounds(zone).top * height + 18}
          fill={courtColors.line}
        >
          {t(`impacts.zones.${zone}`).toUpperCase()}
        </SvgText>
      ))}
      <SvgText {...marginLabelProps} y={top / 2 + spacing.xs}>
        {t('impacts.out').toUpperCase()}
      </SvgText>
      <SvgText {...marginLabelProps} y={(bottom + height) / 2 + spacing.xs}>
        {t('impacts.intoNet').toUpperCase()}
      </SvgText>
      {impacts.length === 0 && (
        <SvgText
          x={width / 2}
          y={height / 2 + spacing.md}
          fontFamily={fonts.regular}
          fontSize={typography.body.fontSize}
          fill={courtColors.line}
          textAnchor="middle"
        >
          {t('impacts.hint')}
        </SvgText>
      )}
      <ImpactMarkers {...props} />
    </Svg>
  );
}
