import { summarizeLaps } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import {
  Avatar,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  MetricCard,
  navigateBack,
  Row,
} from '@/components/ui';
import { UndoDoneFooter } from '@/components/UndoDoneFooter';
import { useLocale } from '@/hooks/useLocale';
import { ToolScreen, useInstanceResults } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import {
  formatLapSummary,
  formatLapTime,
  formatPace,
  getLapTone,
  getVerdict,
  VERDICT_ICONS,
  type LapsSettings,
} from './lapFormat';
import { LapSheet } from './LapSheet';

interface LapResultsProps {
  context: ToolContext<InstanceOf<'laps'>>;
  settings: LapsSettings;
  /** Defaults to leaving the tool. */
  onClose?: () => void;
  onEditSettings?: () => void;
}

export function LapResults({
  context,
  settings,
  onClose = navigateBack,
  onEditSettings,
}: LapResultsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const resultByStudentId = useInstanceResults(context.instanceId, 'lap');
  const entries = context.roster.flatMap(({ student, name }) => {
    const result = resultByStudentId.get(student.id);
    return result ? [{ name, result, summary: summarizeLaps(result.payload) }] : [];
  });
  const comparisons = entries.flatMap(({ summary }) =>
    summary.laps.flatMap((lap) => lap.comparison ?? []),
  );
  const onTargetCount = comparisons.filter(({ rating }) => rating === 'onTarget').length;

  return (
    <ToolScreen
      context={context}
      title={t('laps.results.title')}
      overline={formatPace(settings, locale)}
      onBack={onClose}
      actions={
        onEditSettings && (
          <IconButton icon="tune-variant" label={t('tools.settings')} onPress={onEditSettings} />
        )
      }
      footer={<UndoDoneFooter scopeId={context.instanceId} onDone={onClose} />}
    >
      {entries.length === 0 ? (
        <EmptyState
          icon="flag-checkered"
          title={t('laps.results.emptyTitle')}
          message={t('laps.results.emptyMessage')}
        />
      ) : (
        <>
          <Row align="stretch">
            <MetricCard label={t('laps.results.students')} value={String(entries.length)} />
            {comparisons.length > 0 && (
              <MetricCard
                label={t('laps.results.lapsOnTarget')}
                value={t('laps.percent', {
                  value: Math.round((100 * onTargetCount) / comparisons.length),
                })}
              />
            )}
          </Row>
          <ListCard>
            {entries.map(({ name, result, summary }) => {
              const comparison = summary.meanLap?.comparison;
              return (
                <ListRow
                  key={result.id}
                  leading={
                    <Avatar
                      size={32}
                      icon={comparison ? VERDICT_ICONS[getVerdict(comparison)] : 'run'}
                      tone={getLapTone(summary.meanLap)}
                    />
                  }
                  title={name}
                  subtitle={formatLapSummary(summary, locale)}
                  value={
                    summary.meanLap ? formatLapTime(summary.totalS, settings, locale) : undefined
                  }
                  onPress={() => sheets.open(<LapSheet result={result} />)}
                />
              );
            })}
          </ListCard>
        </>
      )}
    </ToolScreen>
  );
}
