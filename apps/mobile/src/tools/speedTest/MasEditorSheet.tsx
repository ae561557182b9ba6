import {
  buildProgressivePayload,
  buildTimedRunPayload,
  calculateVo2max,
  isProgressive,
  MANUAL_MAS_RANGE_KMH,
  type ResultOf,
} from '@chalkline/domain';
import type { ReactElement } from 'react';
import { KeypadSheet } from '@/components/keypad';
import { useLocale } from '@/hooks/useLocale';
import { useSyncEngine } from '@/hooks/useRuntime';
import { MasChoiceSheet } from './MasChoiceSheet';
import { formatMasDetail } from './masFormat';
import { useDistanceCheck } from './useDistanceCheck';

const DISTANCE_RANGE_M = { min: 0, max: 10_000 };

/** Corrects what was measured: the stage, the distance or a MAS that was typed in. */
export function MasEditorSheet({ result }: { result: ResultOf<'mas'> }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const syncEngine = useSyncEngine();
  const checkDistance = useDistanceCheck();
  const { protocol, masKmh, distanceM } = result.payload;
  const title = t(`speedTest.protocols.${protocol}`);
  const message = formatMasDetail(result.payload, locale);
  const savePayload = (payload: ResultOf<'mas'>['payload']): void =>
    syncEngine.writeRows([{ table: 'result', row: { ...result, payload } }]);

  if (isProgressive(protocol)) {
    return (
      <MasChoiceSheet
        title={title}
        masKmh={masKmh}
        onSelect={(value) => savePayload(buildProgressivePayload(protocol, value))}
      />
    );
  }
  if (protocol === 'manual') {
    return (
      <KeypadSheet
        {...MANUAL_MAS_RANGE_KMH}
        title={title}
        message={message}
        mode="decimal"
        unit={t('common.speedUnit')}
        initialValue={masKmh}
        onSave={(value) => savePayload({ protocol, masKmh: value, vo2max: calculateVo2max(value) })}
      />
    );
  }
  return (
    <KeypadSheet
      {...DISTANCE_RANGE_M}
      title={title}
      message={message}
      mode="integer"
      unit={t('speedTest.units.metres')}
      initialValue={distanceM}
      onSave={async (value) => {
        if (await checkDistance(protocol, value))
          savePayload(buildTimedRunPayload(protocol, value));
      }}
    />
  );
}
