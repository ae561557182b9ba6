import { formatStudentName, type HistoryProposal } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { Column, ToggleRow } from '@/components/ui';
import { describeHistory } from '@/features/classCopy/historyFormat';
import { useLocale } from '@/hooks/useLocale';
import type { EarlierStudent, ImportDraft } from './importDraft';

type Matches = ImportDraft['earlierStudentByKey'];
type Proposal = HistoryProposal<EarlierStudent>;

function getDefaultMatches(proposals: readonly Proposal[]): Matches {
  return new Map(
    proposals.flatMap(({ entry, defaultCandidate }) =>
      defaultCandidate ? [[entry.line.key, defaultCandidate] as const] : [],
    ),
  );
}

interface HistorySheetProps {
  proposals: readonly Proposal[];
  /** When empty, the sheet starts from the unambiguous proposals. */
  initialMatches: Matches;
  onSave: (matches: Matches) => void;
}

/** Confirms which imported students are those of earlier classes. */
export function HistorySheet({
  proposals,
  initialMatches,
  onSave,
}: HistorySheetProps): ReactElement {
  const locale = useLocale();
  const closeSheet = useCloseSheet();
  const [matches, setMatches] = useState(
    initialMatches.size > 0 ? initialMatches : getDefaultMatches(proposals),
  );
  const { t } = locale;

  // One earlier student is at most one imported student.
  const setMatch = (key: string, candidate: EarlierStudent, isMatch: boolean): void => {
    const nextMatches = new Map([...matches].filter(([, match]) => match.id !== candidate.id));
    setMatches(isMatch ? nextMatches.set(key, candidate) : nextMatches);
  };

  return (
    <FormSheet
      title={t('rosterImport.history.title')}
      message={t('rosterImport.history.message')}
      isDirty={false}
      submitLabel={t(matches.size > 0 ? 'rosterImport.history.submit' : 'common.done')}
      onSubmit={() => {
        closeSheet();
        onSave(matches);
      }}
    >
      <Column gap="none">
        {proposals.flatMap(({ entry: { line }, candidates }) =>
          candidates.map((candidate) => (
            <ToggleRow
              key={`${line.key}/${candidate.id}`}
              title={line.sourceName}
              subtitle={[
                `${formatStudentName(candidate)} · ${candidate.className} · ${candidate.schoolYear}`,
                describeHistory(candidate.history, locale),
              ].join('\n')}
              toggleLabel={t('rosterImport.history.toggle', {
                name: line.sourceName,
                className: candidate.className,
              })}
              value={matches.get(line.key)?.id === candidate.id}
              onChange={(isMatch) => setMatch(line.key, candidate, isMatch)}
            />
          )),
        )}
      </Column>
    </FormSheet>
  );
}
