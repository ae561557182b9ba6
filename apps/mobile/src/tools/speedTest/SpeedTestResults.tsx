import { calculateMasChange, isProgressive, type ResultOf } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import {
  Badge,
  Button,
  IconButton,
  ListCard,
  ListRow,
  MetricCard,
  navigateBack,
  Row,
  SectionHeader,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, type RosterEntry } from '@/hooks/useRoster';
import { useChildRows } from '@/hooks/useRows';
import { formatSpeed, ToolScreen, useInstanceResults } from '../shared';
import { MasChoiceSheet } from './MasChoiceSheet';
import { MasEditorSheet } from './MasEditorSheet';
import { formatMasDetail, formatTestOverline } from './masFormat';
import { getMissingResultLabel, summarizeMas } from './speedTestReport';
import {
  filterListedStudents,
  type SpeedTestContext,
  type SpeedTestSettings,
} from './speedTestSettings';
import { useSpeedTestWriter } from './useSpeedTestWriter';

interface SpeedTestResultsProps {
  context: SpeedTestContext;
  settings: SpeedTestSettings;
  /** Given for a timed run. */
  onEditDistances?: () => void;
}

export function SpeedTestResults({
  context,
  settings,
  onEditDistances,
}: SpeedTestResultsProps): ReactElement {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const sheets = useSheets();
  const writer = useSpeedTestWriter(context);
  const resultByStudentId = useInstanceResults(context.instanceId, 'mas');
  const { protocol } = settings;
  const students = filterListedStudents(context.roster, settings);
  const summary = summarizeMas([...resultByStudentId.values()]);

  const editResult = ({ student, name }: RosterEntry): void => {
    const result = resultByStudentId.get(student.id);
    if (!isProgressive(protocol)) {
      if (result) sheets.open(<MasEditorSheet result={result} />);
      else onEditDistances?.();
      return;
    }
    const saveOutcome = (outcome: number | 'unrated'): void =>
      writer.write(writer.buildStopChanges(protocol, student.id, outcome));
    sheets.open(
      <MasChoiceSheet
        title={name}
        masKmh={result?.payload.masKmh}
        onSelect={saveOutcome}
        actions={[{ label: t('tools.noMas'), onPress: () => saveOutcome('unrated') }]}
      />,
    );
  };

  return (
    <ToolScreen
      context={context}
      title={t('speedTest.results')}
      overline={formatTestOverline(context, protocol, locale)}
      actions={
        <IconButton
          icon="delete-outline"
          label={t('speedTest.discard')}
          onPress={writer.discardTest}
        />
      }
      footer={
        <>
          {onEditDistances && (
            <Button
              fill
              variant="secondary"
              icon="dialpad"
              label={t('speedTest.distances')}
              onPress={onEditDistances}
            />
          )}
          <Button fill icon="check" label={t('common.done')} onPress={navigateBack} />
        </>
      }
    >
      <Row align="stretch">
        <MetricCard
          label={t('speedTest.average')}
          value={summary ? formatNumber(summary.averageKmh, 1) : '–'}
          caption={t('common.speedUnit')}
          color="accent"
        />
        <MetricCard
          label={t('speedTest.best')}
          value={summary ? formatNumber(summary.bestKmh, 1) : '–'}
          caption={t('common.speedUnit')}
        />
        <MetricCard
          label={t('speedTest.tested')}
          value={String(resultByStudentId.size)}
          caption={t('speedTest.ofTotal', { total: filterPresent(students).length })}
        />
      </Row>
      <SectionHeader title={t('speedTest.masByStudent')} subtitle={t('speedTest.resultsHint')} />
      <ListCard>
        {students.map((entry) => {
          const result = resultByStudentId.get(entry.student.id);
          const onPress = (): void => editResult(entry);
          return result ? (
            <ResultRow key={entry.student.id} name={entry.name} result={result} onPress={onPress} />
          ) : (
            <ListRow
              key={entry.student.id}
              title={entry.name}
              titleColor={entry.status === 'present' ? 'text' : 'textSecondary'}
              subtitle={getMissingResultLabel(entry, settings, locale)}
              onPress={entry.status === 'present' ? onPress : undefined}
            />
          );
        })}
      </ListCard>
    </ToolScreen>
  );
}

interface ResultRowProps {
  name: string;
  result: ResultOf<'mas'>;
  onPress: () => void;
}

function ResultRow({ name, result, onPress }: ResultRowProps): ReactElement {
  const locale = useLocale();
  const changeKmh = calculateMasChange(result, useChildRows('result', result.studentId));
  return (
    <ListRow
      title={name}
      subtitle={formatMasDetail(result.payload, locale)}
      value={formatSpeed(result.payload.masKmh, locale)}
      trailing={changeKmh !== null && <ChangeBadge changeKmh={changeKmh} />}
      onPress={onPress}
    />
  );
}

function ChangeBadge({ changeKmh }: { changeKmh: number }): ReactElement {
  const label = useLocale().formatSigned(changeKmh, 1);
  if (Math.abs(changeKmh) < 0.05) return <Badge label={label} />;
  return <Badge label={label} tone={changeKmh > 0 ? 'success' : 'warning'} />;
}
