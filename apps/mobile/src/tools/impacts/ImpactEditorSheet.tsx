import { MAX_IMPACT_COUNT, type ResultOf } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormSheet } from '@/components/sheets';
import { Button } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useResultCorrection } from '../shared/marking';
import { Court } from './Court';
import { getImpactsTitle } from './impactFormat';
import { ZoneAccuracy } from './ZoneAccuracy';

export function ImpactEditorSheet({ result }: { result: ResultOf<'impact'> }): ReactElement {
  const locale = useLocale();
  const saveCorrection = useResultCorrection(result);
  const { payload } = result;
  const [impacts, setImpacts] = useState(payload.impacts);
  return (
    <FormSheet
      title={getImpactsTitle(payload, locale)}
      isDirty={impacts !== payload.impacts}
      onSubmit={() => saveCorrection(impacts.length > 0 ? { ...payload, impacts } : null)}
    >
      <View style={styles.court}>
        <Court
          impacts={impacts}
          onAdd={(impact) => setImpacts([...impacts, impact].slice(0, MAX_IMPACT_COUNT))}
        />
      </View>
      <ZoneAccuracy impacts={impacts} />
      <Button
        isCompact
        variant="secondary"
        icon="undo"
        label={locale.t('impacts.removeLast')}
        disabled={impacts.length === 0}
        onPress={() => setImpacts(impacts.slice(0, -1))}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ court: { height: 320 } });
