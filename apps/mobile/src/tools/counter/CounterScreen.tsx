import { alignCounts, buildCounterPayload, getCount, MAX_COUNTER_COUNT } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useInstanceResults } from '../shared';
import { LabelListEditor, SetupScreen, useLabelList, useSettingsSaver } from '../shared/marking';
import type { InstanceOf, ToolContext } from '../types';
import { CounterSheet } from './CounterSheet';

const SUGGESTIONS = ['passes', 'shots', 'goals', 'interceptions', 'lostBalls', 'fouls'] as const;

interface CounterScreenProps {
  context: ToolContext<InstanceOf<'counter'>>;
}

function CounterSetup({
  context,
  onDone,
}: CounterScreenProps & { onDone: () => void }): ReactElement {
  const { t } = useLocale();
  const saveSettings = useSettingsSaver(context, 'counter');
  const results = [...useInstanceResults(context.instanceId, 'counter').values()];
  const list = useLabelList(
    (context.instance ?? context.previousInstance)?.settings.counters ?? [],
    MAX_COUNTER_COUNT,
  );

  const submitForm = (): void => {
    const counters = list.commit();
    if (!counters) return;
    saveSettings({ counters }, ({ payload }) =>
      buildCounterPayload(alignCounts(counters, payload.counts)),
    );
    onDone();
  };

  return (
    <SetupScreen
      context={context}
      title={t('counter.title')}
      beginLabel={t('counter.begin')}
      isDirty={list.isDirty}
      onSubmit={submitForm}
      onCancel={onDone}
    >
      <Text color="textSecondary">{t('counter.introduction', { max: MAX_COUNTER_COUNT })}</Text>
      <LabelListEditor
        list={list}
        title={t('counter.actions')}
        inputLabel={t('counter.newAction')}
        placeholder={t('counter.newActionPlaceholder')}
        suggestions={SUGGESTIONS.map((key) => t(`counter.suggestions.${key}`))}
        hasValues={(id) => results.some(({ payload }) => getCount(payload.counts, id) > 0)}
      />
    </SetupScreen>
  );
}

export function CounterScreen({ context }: CounterScreenProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const counters = context.instance?.settings.counters;
  if (!counters || isEditing)
    return <CounterSetup context={context} onDone={() => setIsEditing(false)} />;
  return (
    <CounterSheet context={context} counters={counters} onEditCounters={() => setIsEditing(true)} />
  );
}
