import { setAttempt, type ResultOf } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { KeypadSheet } from '@/components/keypad';
import { MenuSheet, useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { useSyncEngine } from '@/hooks/useRuntime';
import { buildScorePayload, formatScore, getScoreTitle } from './scoreFormat';

const MAX_SCORE = 99_999;

/** Corrects a score; with several attempts, it first asks which. */
export function ScoreEditorSheet({ result }: { result: ResultOf<'score'> }): ReactElement {
  const locale = useLocale();
  const sheets = useSheets();
  const syncEngine = useSyncEngine();
  const { attempts, unit } = result.payload;
  const title = getScoreTitle(result.payload, locale);

  const renderKeypad = (attemptIndex: number): ReactElement => (
    <KeypadSheet
      title={title}
      mode={unit === 'seconds' ? 'time' : 'decimal'}
      initialValue={attempts[attemptIndex]}
      min={0}
      max={MAX_SCORE}
      onSave={(value) => {
        const payload = {
          ...result.payload,
          ...buildScorePayload(result.payload, setAttempt(attempts, attemptIndex, value)),
        };
        syncEngine.writeRows([{ table: 'result', row: { ...result, payload } }]);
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
