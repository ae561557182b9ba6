import type { ResultOf } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { FeedbackSheet } from '@/components/feedback';
import { useLocale } from '@/hooks/useLocale';
import { useSyncEngine } from '@/hooks/useRuntime';

export function SummaryEditorSheet({ result }: { result: ResultOf<'summary'> }): ReactElement {
  const { t } = useLocale();
  const syncEngine = useSyncEngine();
  return (
    <FeedbackSheet
      title={t('summary.name')}
      feedback={result.payload}
      onSave={(payload) => syncEngine.writeRows([{ table: 'result', row: { ...result, payload } }])}
    />
  );
}
