import {
  buildObservationPayload,
  getMarkValue,
  MAX_CRITERION_COUNT,
  usesStars,
  type ObservationSettings,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSheets } from '@/components/sheets';
import {
  Avatar,
  Button,
  Card,
  Column,
  ListRow,
  SectionHeader,
  SegmentedField,
  TextField,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { spacing } from '@/theme';
import { useInstanceResults } from '../shared';
import { LabelListEditor, SetupScreen, useLabelList, useSettingsSaver } from '../shared/marking';
import { EarlierGridsSheet } from './EarlierGridsSheet';
import type { ObservationContext } from './observationFormat';

const MAX_TITLE_LENGTH = 40;
const MODES = ['star', 'multi'] as const;
const QUICK_CRITERIA = ['effort', 'technique', 'cooperation'] as const;
const DEFAULT_SETTINGS: ObservationSettings = { mode: 'star', criteria: [] };

interface ObservationSetupProps {
  context: ObservationContext;
  onDone: () => void;
}

function QuickStartCard({
  onStart,
}: {
  onStart: (settings: ObservationSettings) => void;
}): ReactElement {
  const { t } = useLocale();
  const { generateId } = useServices();
  const labels = QUICK_CRITERIA.map((key) => t(`observation.quickCriteria.${key}`));
  return (
    <Card tone="info" style={styles.quickStart}>
      <ListRow
        title={t('observation.quickStart')}
        subtitle={labels.join(', ')}
        leading={<Avatar icon="lightning-bolt" tone="info" />}
        hasChevron
        onPress={() =>
          onStart({ mode: 'quick', criteria: labels.map((label) => ({ id: generateId(), label })) })
        }
      />
    </Card>
  );
}

export function ObservationSetup({ context, onDone }: ObservationSetupProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const saveSettings = useSettingsSaver(context, 'observation');
  const results = [...useInstanceResults(context.instanceId, 'observation').values()];
  const initialSettings =
    (context.instance ?? context.previousInstance)?.settings ?? DEFAULT_SETTINGS;
  const [title, setTitle] = useState(initialSettings.title ?? '');
  const [mode, setMode] = useState(initialSettings.mode);
  const criteria = useLabelList(initialSettings.criteria, MAX_CRITERION_COUNT);
  const selectedMode = usesStars(mode) ? 'star' : 'multi';
  const isModeLocked = results.length > 0;

  const applySettings = (settings: ObservationSettings): void => {
    saveSettings(settings, ({ payload }) => buildObservationPayload(settings, payload.marks));
    onDone();
  };
  const submitForm = (): void => {
    const items = criteria.commit();
    if (items) applySettings({ title: title.trim() || null, mode, criteria: items });
  };
  const loadGrid = (settings: ObservationSettings): void => {
    setTitle(settings.title ?? '');
    setMode(settings.mode);
    criteria.setItems(settings.criteria);
  };

  return (
    <SetupScreen
      context={context}
      title={t('observation.title')}
      beginLabel={t('observation.begin')}
      isDirty={criteria.isDirty || title !== (initialSettings.title ?? '')}
      onSubmit={submitForm}
      onCancel={onDone}
    >
      {!context.instance && (
        <Column gap="sm">
          <QuickStartCard onStart={applySettings} />
          <SectionHeader
            title={t('observation.ownGrid')}
            action={
              <Button
                variant="link"
                icon="history"
                label={t('observation.reuse')}
                onPress={() =>
                  sheets.open(
                    <EarlierGridsSheet classId={context.classRow.id} onSelect={loadGrid} />,
                  )
                }
              />
            }
          />
        </Column>
      )}
      <LabelListEditor
        list={criteria}
        title={t('observation.criteria')}
        inputLabel={t('observation.newCriterion')}
        placeholder={t('observation.newCriterionPlaceholder')}
        hasValues={(id) => results.some(({ payload }) => getMarkValue(payload.marks, id) !== null)}
      />
      <SegmentedField
        label={t('observation.mode')}
        hint={isModeLocked ? t('observation.modeLocked') : undefined}

        options={(isModeLocked ? ([selectedMode] as const) : MODES).map((value) => ({
          value,
          label: t(`observation.modes.${value}`),
          description: t(`observation.modeDescriptions.${value}`),
        }))}
        value={selectedMode}
        onChange={setMode}
      />
      <TextField
        label={t('observation.gridName')}
        placeholder={t('observation.gridNamePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
    </SetupScreen>
  );
}

const styles = StyleSheet.create({ quickStart: { paddingVertical: spacing.xs } });
