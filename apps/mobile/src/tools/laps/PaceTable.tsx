import { findLapTargetS, groupByMas } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { Column, IconButton, ListCard, ListRow, SectionHeader, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import { joinNames, type RosterEntry } from '@/hooks/useRoster';
import type { SessionContext } from '../types';
import { formatLapSeconds, formatLapTime, type LapsSettings } from './lapFormat';
import { useRunners } from './latestMas';
import { buildPaceReport } from './paceReport';

interface PaceTableProps {
  context: SessionContext;
  settings: LapsSettings;
  participants: readonly RosterEntry[];
}

/** The target lap time of each group of students with the same MAS, and its print button. */
export function PaceTable({ context, settings, participants }: PaceTableProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { openExportMenu } = useReportExport();
  const groups = groupByMas(useRunners(participants));
  return (
    <Column>
      <SectionHeader
        title={t('laps.paceTable.title')}
        subtitle={t('laps.paceTable.subtitle')}
        action={
          <IconButton
            icon="printer-outline"
            label={t('laps.paceTable.print')}
            onPress={() =>
              openExportMenu(buildPaceReport({ ...context, locale }, settings, groups))
            }
          />
        }
      />
      <ListCard>
        {groups.map(({ masKmh, students }) => {
          const names = joinNames(students);
          const targetS = findLapTargetS({ ...settings, masKmh });
          if (masKmh === null || targetS === null) {
            const subtitle = `${names}\n${t('laps.paceTable.noMasHint')}`;
            return <ListRow key="none" title={t('tools.noMas')} subtitle={subtitle} />;
          }
          return (
            <ListRow
              key={masKmh}
              title={t('common.masSpeed', { value: locale.formatNumber(masKmh, 1) })}
              subtitle={names}
              trailing={
                <Column gap="none" align="flex-end">
                  <Text variant="value" color="accent">
                    {formatLapTime(targetS, settings, locale)}
                  </Text>
                  <Text variant="caption" color="textSecondary">
                    {formatLapSeconds(targetS, settings, locale)}
                  </Text>
                </Column>
              }
            />
          );
        })}
      </ListCard>
    </Column>
  );
}
