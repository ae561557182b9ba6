import {
  adjustCount,
  buildCounterPayload,
  MAX_COUNTER_VALUE,
  type ResultOf,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '@/components/sheets';
import { Column, Stepper } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useResultCorrection } from '../shared/marking';

export function CounterEditorSheet({ result }: { result: ResultOf<'counter'> }): ReactElement {
  const { t } = useLocale();
  const saveCorrection = useResultCorrection(result);
  const [counts, setCounts] = useState(result.payload.counts);
  return (
    <FormSheet
      title={t('counter.title')}
      isDirty={counts !== result.payload.counts}
      onSubmit={() => saveCorrection(buildCounterPayload(counts))}
    >
      <Column gap="none">
        {counts.map(({ counterId, label, value }) => (
          <Stepper
            key={counterId}
            label={label}
            value={value}
            min={0}
            max={MAX_COUNTER_VALUE}
            onChange={(nextValue) => setCounts(adjustCount(counts, counterId, nextValue - value))}
          />
        ))}
      </Column>
    </FormSheet>
  );
}
