import {
  buildObservationPayload,
  getMarkValue,
  setMark,
  type ObservationSettings,
  type ResultOf,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '@/components/sheets';
import { Column } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRow } from '@/hooks/useRows';
import { useResultCorrection } from '../shared/marking';
import { MarkRow } from './MarkRow';
import { getObservationTitle } from './observationFormat';

export function ObservationEditorSheet({
  result,
}: {
  result: ResultOf<'observation'>;
}): ReactElement {
  const locale = useLocale();
  const saveCorrection = useResultCorrection(result);
  const instance = useRow('toolInstance', result.toolInstanceId);
  const { payload } = result;
  const [marks, setMarks] = useState(payload.marks);
  // The payload lists the marked criteria only; the instance also has those that were not observed.
  const settings: ObservationSettings =
    instance?.tool === 'observation'
      ? instance.settings
      : {
          ...payload,
          criteria: payload.marks.map(({ criterionId, label }) => ({ id: criterionId, label })),
        };

  return (
    <FormSheet
      title={getObservationTitle(settings, locale)}
      isDirty={marks !== payload.marks}
      onSubmit={() => saveCorrection(buildObservationPayload(settings, marks))}
    >
      <Column gap="none">
        {settings.criteria.map((criterion) => (
          <MarkRow
            key={criterion.id}
            label={criterion.label}
            mode={settings.mode}
            value={getMarkValue(marks, criterion.id)}
            onChange={(value) => setMarks(setMark(marks, criterion, value))}
          />
        ))}
      </Column>
    </FormSheet>
  );
}
