import {
  formatStudentName,
  summarizeLaps,
  type LapAnalysis,
  type ResultOf,
} from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/sheets';
import { Button, Column, Divider, Icon, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRow } from '@/hooks/useRows';
import { sizes, spacing } from '@/theme';
import { DeviationBand } from './DeviationBand';
import {
  formatDifference,
  formatIntensity,
  formatLapTime,
  formatPace,
  getLapTone,
  getVerdict,
  VERDICT_ICONS,
  type Pace,
} from './lapFormat';
import { LapOverview } from './LapOverview';
import { useLapCorrections } from './useLapCorrections';

/** Shows one student's laps and corrects them. */
export function LapSheet({ result }: { result: ResultOf<'lap'> }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const student = useRow('student', result.studentId);
  const storedResult = useRow('result', result.id);
  // Removing the only lap deletes the Result while this sheet is open.
  const currentResult =
    storedResult?.tool === 'lap'
      ? storedResult
      : { ...result, payload: { ...result.payload, lapTimesS: [] } };
  const name = student ? formatStudentName(student) : t('laps.title');
  const { openLapMenu, openAddLap } = useLapCorrections(currentResult, name);
  const { payload } = currentResult;
  const { laps } = summarizeLaps(payload);
  const masText = payload.masKmh
    ? t('common.masSpeed', { value: locale.formatNumber(payload.masKmh, 1) })
    : t('tools.noMas');

  return (
    <Sheet title={name} message={`${formatPace(payload, locale)} · ${masText}`}>
      <LapOverview payload={payload} />
      <Column gap="none">
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t(laps.length > 0 ? 'laps.correction.hint' : 'laps.results.noLaps')}
        </Text>
        {laps.map((lap, index) => (
          <LapRow
            key={index}
            pace={payload}
            lap={lap}
            number={index + 1}
            onPress={() => openLapMenu(index)}
          />
        ))}
      </Column>
      {openAddLap && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={t('laps.correction.add')}
          onPress={openAddLap}
        />
      )}
    </Sheet>
  );
}

interface LapRowProps {
  pace: Pace;
  lap: LapAnalysis;
  number: number;
  onPress: () => void;
}

function LapRow({ pace, lap, number, onPress }: LapRowProps): ReactElement {
  const locale = useLocale();
  const { comparison } = lap;
  const tone = getLapTone(lap);
  const title = locale.t('laps.lap', { number });
  const intensityText = formatIntensity(lap, locale);
  const differenceText = comparison && formatDifference(comparison, pace, locale);
  const timeText = formatLapTime(lap.timeS, pace, locale);
  const verdictText = comparison && locale.t(`laps.run.${getVerdict(comparison)}`);
  const labelParts = [title, intensityText, differenceText, timeText, verdictText];
  return (
    <>
      <Divider />
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <Column gap="none" fill>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {intensityText}
          </Text>
        </Column>
        {comparison && <DeviationBand deviation={comparison.deviation} />}
        {comparison && (
          <Row gap="xs" justify="flex-end" style={styles.difference}>
            <Icon name={VERDICT_ICONS[getVerdict(comparison)]} size={12} color={tone} />
            <Text variant="label" color={tone}>
              {differenceText}
            </Text>
          </Row>
        )}
        <Text variant="value" color={tone} align="right" style={styles.time}>
          {timeText}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.sm },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  difference: { minWidth: 68 },
  time: { minWidth: 52 },
});
