import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui';
import { UndoDoneFooter } from '@/components/UndoDoneFooter';
import { useLocale } from '@/hooks/useLocale';
import { ToolScreen, useToolClock } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { LiveEvent } from './LiveEvent';
import { OrienteeringRanking } from './OrienteeringRanking';
import { OrienteeringSetup } from './OrienteeringSetup';
import { useEventSetup } from './useEventSetup';

export function OrienteeringScreen({
  context,
}: {
  context: ToolContext<InstanceOf<'orienteering'>>;
}): ReactElement {
  const { t } = useLocale();
  const clock = useToolClock(context);
  const { setup, saveSetup } = useEventSetup(context);
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const openSettings = (): void => setIsEditingSettings(true);

  if (!clock.timerState || isEditingSettings) {
    return (
      <OrienteeringSetup
        context={context}
        clock={clock}
        setup={setup}
        onChange={saveSetup}
        onClose={() => setIsEditingSettings(false)}
      />
    );
  }
  if (clock.status !== 'ended') {
    return (
      <LiveEvent
        context={context}
        setup={setup}
        timerState={clock.timerState}
        clock={clock}
        onEditSettings={openSettings}
      />
    );
  }
  return (
    <ToolScreen
      context={context}
      title={t('tools.ranking')}
      overline={`${context.classRow.name} · ${t(`orienteering.modes.${setup.settings.mode}`)}`}
      actions={
        <IconButton icon="tune-variant" label={t('tools.settings')} onPress={openSettings} />
      }
      footer={<UndoDoneFooter scopeId={context.instanceId} />}
    >
      <OrienteeringRanking context={context} />
    </ToolScreen>
  );
}
