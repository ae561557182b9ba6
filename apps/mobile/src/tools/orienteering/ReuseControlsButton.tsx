import { sortByCreation } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Button } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useClassRows } from '@/hooks/useRows';
import { useServices } from '@/hooks/useRuntime';
import type { ToolContext } from '../types';
import type { SetupSectionProps } from './ControlsSection';
import { copySetup, filterInstanceControls } from './eventSetup';

interface ReuseControlsButtonProps extends SetupSectionProps {
  context: ToolContext;
}

/** Replaces the controls and courses with those of another use of the tool in this class. */
export function ReuseControlsButton({
  context,
  setup,
  onChange,
}: ReuseControlsButtonProps): ReactElement | null {
  const { t, formatDate } = useLocale();
  const sheets = useSheets();
  const { generateId } = useServices();
  const controlRows = useClassRows('orienteeringControl', context.classRow.id);
  const sources = sortByCreation(useClassRows('toolInstance', context.classRow.id))
    .reverse()
    .filter((instance) => instance.tool === 'orienteering')
    .filter(({ id }) => id !== context.instanceId)
    .map((instance) => ({
      ...instance,
      controls: filterInstanceControls(controlRows, instance.id),
    }))
    .filter(({ controls }) => controls.length > 0);
  if (sources.length === 0) return null;

  const openMenu = (): void =>
    sheets.openMenu({
      title: t('orienteering.controls.reuse'),
      message: t('orienteering.controls.reuseMessage'),
      items: sources.map((source) => ({
        label: `${formatDate(source.createdAt, 'medium')} · ${t(`orienteering.modes.${source.settings.mode}`)}`,
        description: source.controls.map(({ code }) => code).join(', '),
        icon: 'map-marker-multiple-outline',
        onPress: () => {
          const { settings, controls } = copySetup(source, generateId);
          onChange({ settings: { ...setup.settings, courses: settings.courses }, controls });
        },
      })),
    });

  return (
    <Button
      isCompact
      variant="secondary"
      icon="history"
      label={t('orienteering.controls.reuse')}
      onPress={openMenu}
    />
  );
}
