import { analyzeLap, type AttendanceStatus, type LapPayload } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { StudentTile, useTileSize } from '@/components/studentGrid';
import { Icon, Row, Text } from '@/components/ui';
import type { TextProps } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { spacing } from '@/theme';
import {
  formatDifference,
  formatLapTime,
  getLapTone,
  getVerdict,
  VERDICT_ICONS,
} from './lapFormat';

const MAX_FONT_SCALE = 1.15;
const LARGE_TILE = { width: 108, height: 78 };
const THREE_LINE_TILE_HEIGHT = 54;

function TileText(props: TextProps): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

interface LatestLapTileProps {
  name: string;
  status: AttendanceStatus;
  payload: LapPayload;
  lapS: number;
  isFinished: boolean;
  onPress: () => void;
  onLongPress: (() => void) | undefined;
}

/** A student's latest lap. A small tile shortens the lap number; the smallest omits the target. */
export function LatestLapTile({
  payload,
  lapS,
  isFinished,
  ...tileProps
}: LatestLapTileProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const size = useTileSize();
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const isLarge =
    size.width >= LARGE_TILE.width * fontScale && size.height >= LARGE_TILE.height * fontScale;
  const hasThreeLines = size.height >= THREE_LINE_TILE_HEIGHT * fontScale;
  const lap = analyzeLap(payload, lapS);
  const { comparison } = lap;
  const tone = getLapTone(lap);
  const verdict = comparison && getVerdict(comparison);
  const timeText = formatLapTime(lapS, payload, locale);
  const targetText = comparison ? `/${formatLapTime(comparison.targetS, payload, locale)}` : '';
  const differenceText = comparison
    ? formatDifference(comparison, payload, locale)
    : t('tools.noMas');
  const lapNumberText = t(isLarge ? 'laps.lap' : 'laps.shortLap', {
    number: payload.lapTimesS.length,
  });
  const captionParts = [
    ...(hasThreeLines ? [timeText + targetText, differenceText] : [timeText]),
    isFinished ? t('laps.run.finished') : lapNumberText,
  ];

  return (
    <StudentTile
      {...tileProps}
      tone={tone}
      caption={captionParts.join(', ')}
      accessibilityDetail={verdict ? t(`laps.run.${verdict}`) : undefined}
    >
      <View style={isLarge ? styles.largeContent : styles.content}>
        <TileText variant={isLarge ? 'strong' : 'label'} ellipsizeMode="middle">
          {tileProps.name}
        </TileText>
        {hasThreeLines && (
          <TileText variant="figure" color={tone} style={isLarge ? styles.largeTime : styles.time}>
            {timeText}
            <TileText
              variant="caption"
              color="textSecondary"
              style={isLarge ? styles.largeTarget : styles.target}
            >
              {`\u200A${targetText}`}
            </TileText>
          </TileText>
        )}
        <Row gap="xxs">
          {verdict && <Icon name={VERDICT_ICONS[verdict]} size={10} color={tone} />}
          <TileText variant={hasThreeLines ? 'small' : 'label'} color={tone} style={styles.status}>
            {hasThreeLines ? differenceText : timeText}
          </TileText>
          {isFinished ? (
            <Icon name="flag-checkered" size={14} />
          ) : (
            <TileText variant="small" color="textSecondary" style={styles.lapNumber}>
              {lapNumberText}
            </TileText>
          )}
        </Row>
      </View>
    </StudentTile>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'stretch', paddingHorizontal: 3 },
  largeContent: { alignSelf: 'stretch', paddingHorizontal: 6, gap: spacing.xxs },
  time: { fontSize: 17, lineHeight: 19 },
  largeTime: { fontSize: 24, lineHeight: 28 },
  target: { fontSize: 11, letterSpacing: -0.3 },
  largeTarget: { letterSpacing: 0 },
  status: { flex: 1, letterSpacing: -0.3 },
  lapNumber: { flexShrink: 0, letterSpacing: -0.3 },
});
