import { filterResults, setAttempt, type ResultOf } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { KeypadSheet } from '@/components/keypad';
import { MenuSheet, useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { buildScorePayload, formatScore, getScoreTitle } from './scoreFormat';

const MAX_SCORE = 99_999;

/** Corrects a score, for all the members when it is a team's; with several attempts, it first asks which. */
export function ScoreEditorSheet({ result }: { result: ResultOf<'score'> }): ReactElement {
  const locale = useLocale();
  const sheets = useSheets();
  const { store, syncEngine } = useRuntime();
  const { attempts, unit, teamId, teamName } = result.payload;
  const title = getScoreTitle(result.payload, locale);

  const listSharedResults = (): ResultOf<'score'>[] => {
    if (!teamId || !result.toolInstanceId) return [result];
    const instanceResults = selectInstanceResults(store.getState(), result.toolInstanceId);
    return filterResults(instanceResults, 'score').filter((row) => row.payload.teamId === teamId);
  };

  const renderKeypad = (attemptIndex: number): ReactElement => (
    <KeypadSheet
      title={title}
      message={teamId ? locale.t('scores.teamCorrection', { team: teamName }) : undefined}
      mode={unit === 'seconds' ? 'time' : 'decimal'}
      initialValue={attempts[attemptIndex]}
      min={0}
      max={MAX_SCORE}
      onSave={(value) => {
        const payload = {
          ...result.payload,
          ...buildScorePayload(result.payload, setAttempt(attempts, attemptIndex, value)),
        };
        syncEngine.writeRows(
          listSharedResults().map((row) => ({ table: 'result', row: { ...row, payload } })),
        );
      }}
    />
  );

  if (attempts.length <= 1) return renderKeypad(0);
  return (
    <MenuSheet
      title={title}
      items={attempts.map((attempt, index) => ({
        label: locale.t('scores.attempt', { number: index + 1 }),
        description: attempt === null ? '–' : formatScore(attempt, unit, locale),
        icon: 'pencil-outline',
        onPress: () => sheets.open(renderKeypad(index)),
      }))}
    />
  );
}
