import type { TimerPresetRow } from '@chalkline/api';
import { isSameCountdown, isValidCountdown, type Countdown } from '@chalkline/domain';
import { selectRootRows } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Button, ChipGroup, Column, SectionHeader } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { buildDeletions } from '@/state/deletions';

interface PresetListProps {
  countdown: Countdown;
  onSelect: (countdown: Countdown) => void;
}

/** The teacher's saved countdowns, with the action that saves or deletes the current one. */
export function PresetList({ countdown, onSelect }: PresetListProps): ReactElement {
  const { t, formatDuration } = useLocale();
  const { services, syncEngine } = useRuntime();
  const sheets = useSheets();
  const presets = [...useAppSelector((state) => selectRootRows(state, 'timerPreset'))].sort(
    (left, right) =>
      left.workS - right.workS || left.restS - right.restS || left.rounds - right.rounds,
  );
  const selectedPreset = presets.find((preset) => isSameCountdown(preset, countdown));

  const formatPreset = ({ workS, restS, rounds }: Countdown): string =>
    `${formatDuration(workS)} / ${formatDuration(restS)} × ${rounds}`;

  const savePreset = (): void => {
    const { workS, restS, rounds } = countdown;
    const row = { id: services.generateId(), workS, restS, rounds };
    syncEngine.writeRows([{ table: 'timerPreset', row }]);
  };

  const deletePreset = async (preset: TimerPresetRow): Promise<void> => {
    const isConfirmed = await sheets.confirmDeletion({
      title: t('timer.deletePresetTitle'),
      message: t('timer.deletePresetMessage', { preset: formatPreset(preset) }),
    });
    if (!isConfirmed) return;
    syncEngine.writeRows(buildDeletions('timerPreset', [preset]));
  };

  return (
    <Column gap="xs">
      <SectionHeader
        title={t('timer.presets')}
        subtitle={presets.length === 0 ? t('timer.noPresets') : undefined}
        action={
          selectedPreset ? (
            <Button
              variant="link"
              icon="delete-outline"
              label={t('common.delete')}
              accessibilityLabel={t('timer.deletePreset')}
              onPress={() => deletePreset(selectedPreset)}
            />
          ) : (
            <Button
              variant="link"
              icon="plus"
              label={t('common.save')}
              accessibilityLabel={t('timer.savePreset')}
              disabled={!isValidCountdown(countdown)}
              onPress={savePreset}
            />
          )
        }
      />
      {presets.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('timer.presets')}
          options={presets.map((preset) => ({ value: preset.id, label: formatPreset(preset) }))}
          value={selectedPreset?.id}
          onChange={(id) => onSelect(presets.find((preset) => preset.id === id) ?? countdown)}
        />
      )}
    </Column>
  );
}
