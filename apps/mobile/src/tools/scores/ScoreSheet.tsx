import { setAttempt } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { ValueEntryList, type ValueEntry } from '@/components/keypad';
import { RankingRow } from '@/components/RankingRow';
import {
  Button,
  ChipGroup,
  EmptyState,
  IconButton,
  ListCard,
  navigateBack,
  SegmentedControl,
} from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent } from '@/hooks/useRoster';
import { ToolScreen, useInstanceResults, useToolWriter } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import {
  buildScorePayload,
  formatScore,
  getScoreTitle,
  rankResults,
  type ScoresSettings,
} from './scoreFormat';

interface ScoreSheetProps {
  context: ToolContext<InstanceOf<'scores'>>;
  settings: ScoresSettings;
  onEditSettings: () => void;
}

export function ScoreSheet({ context, settings, onEditSettings }: ScoreSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const writer = useToolWriter(context);
  const resultByStudentId = useInstanceResults(context.instanceId, 'score');
  const [view, setView] = useState<'entry' | 'ranking'>('entry');
  const [attemptIndex, setAttemptIndex] = useState(0);

  const nameByStudentId = new Map(context.roster.map(({ student, name }) => [student.id, name]));
  const ranking = rankResults([...resultByStudentId.values()], settings.direction);
  const rankByStudentId = new Map(ranking.map(({ item, rank }) => [item.studentId, rank]));
  const formatValue = (value: number): string => formatScore(value, settings.unit, locale);

  const entries = context.roster.map(({ student, name, status }): ValueEntry => {
    const payload = resultByStudentId.get(student.id)?.payload;
    const attempt = payload?.attempts[attemptIndex];
    return {
      id: student.id,
      name,
      detail:
        payload && settings.attemptCount > 1
          ? t('scores.bestValue', { value: formatValue(payload.value) })
          : undefined,
      valueText: attempt == null ? undefined : formatValue(attempt),
      rank: rankByStudentId.get(student.id),
      unavailableLabel: status === 'present' ? undefined : t(`common.attendance.${status}`),
    };
  });

  const commitAttempt = (studentId: string, value: number | null): boolean => {
    const attempts = resultByStudentId.get(studentId)?.payload.attempts ?? [];
    if ((attempts[attemptIndex] ?? null) === value) return true;
    const payload = buildScorePayload(settings, setAttempt(attempts, attemptIndex, value));
    const changes = payload
      ? [writer.buildResultChange(studentId, 'score', payload)]
      : writer.buildResultDeletion(studentId);
    writer.record(nameByStudentId.get(studentId) ?? '', changes);
    return true;
  };

  const footer = (
    <>
      <UndoButton scopeId={context.instanceId} />
      <Button fill icon="check" label={t('common.done')} onPress={navigateBack} />
    </>
  );
  const enteredCount = entries.filter((entry) => entry.valueText && !entry.unavailableLabel).length;

  return (
    <ToolScreen
      context={context}
      title={getScoreTitle(settings, locale)}
      overline={t(`scores.directions.${settings.direction}`)}
      actions={
        <IconButton icon="tune-variant" label={t('tools.settings')} onPress={onEditSettings} />
      }
      isScrollable={view === 'ranking'}
      footer={view === 'ranking' && footer}
    >
      <SegmentedControl
        label={t('scores.view')}
        options={[
          {
            value: 'entry',
            label: t('scores.enterTab', {
              entered: enteredCount,
              total: filterPresent(context.roster).length,
            }),
          },
          { value: 'ranking', label: t('scores.rankingTab') },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'entry' && settings.attemptCount > 1 && (
        <ChipGroup
          isScrollable
          label={t('scores.attempts')}
          options={Array.from({ length: settings.attemptCount }, (_, index) => ({
            value: index,
            label: t('scores.attempt', { number: index + 1 }),
          }))}
          value={attemptIndex}
          onChange={setAttemptIndex}
        />
      )}
      {view === 'entry' && (
        <ValueEntryList
          key={attemptIndex}
          entries={entries}
          mode={settings.unit === 'seconds' ? 'time' : 'decimal'}
          onCommit={commitAttempt}
          footer={footer}
        />
      )}
      {view === 'ranking' && ranking.length === 0 && (
        <EmptyState
          icon="podium"
          tone="info"
          title={t('scores.noScoresTitle')}
          message={t('scores.noScoresMessage')}
        />
      )}
      {view === 'ranking' && ranking.length > 0 && (
        <ListCard>
          {ranking.map(({ item, rank }) => (
            <RankingRow
              key={item.id}
              rank={rank}
              name={nameByStudentId.get(item.studentId) ?? ''}
              value={formatValue(item.payload.value)}
            />
          ))}
        </ListCard>
      )}
    </ToolScreen>
  );
}
