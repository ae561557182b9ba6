import { proposeEarlierStudents, type ImportEntry } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Banner } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { HistorySheet } from './HistorySheet';
import type { ImportDraft } from './importDraft';
import type { EarlierStudents } from './useEarlierStudents';

interface HistoryBannerProps {
  entries: readonly ImportEntry[];
  earlier: EarlierStudents;
  matches: ImportDraft['earlierStudentByKey'];
  onChange: (matches: ImportDraft['earlierStudentByKey']) => void;
}

/** Offers to carry over the history of the students who match earlier classes. */
export function HistoryBanner({
  entries,
  earlier,
  matches,
  onChange,
}: HistoryBannerProps): ReactElement | null {
  const { t } = useLocale();
  const sheets = useSheets();
  if (earlier.status === 'error') return <Banner message={t('rosterImport.history.failed')} />;
  if (earlier.status === 'loading') {
    return <Banner tone="neutral" icon="history" message={t('rosterImport.history.loading')} />;
  }
  const proposals = proposeEarlierStudents(entries, earlier.students);
  if (proposals.length === 0) return null;
  const chosenCount = proposals.filter(({ entry }) => matches.has(entry.line.key)).length;
  return (
    <Banner
      tone={chosenCount > 0 ? 'success' : 'info'}
      icon="history"
      message={
        chosenCount > 0
          ? t('rosterImport.history.chosen', { count: chosenCount })
          : t('rosterImport.history.found', { count: proposals.length })
      }
      action={{
        label: t('rosterImport.history.review'),
        onPress: () =>
          sheets.open(
            <HistorySheet proposals={proposals} initialMatches={matches} onSave={onChange} />,
          ),
      }}
    />
  );
}
