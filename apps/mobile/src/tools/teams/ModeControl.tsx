import type { TeamMode } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

const MODES = ['similar', 'mixed'] as const;

interface ModeControlProps {
  value: TeamMode;
  onChange: (mode: TeamMode) => void;
}

export function ModeControl({ value, onChange }: ModeControlProps): ReactElement {
  const { t } = useLocale();
  return (
    <SegmentedControl
      label={t('teams.mode')}
      options={MODES.map((mode) => ({
        value: mode,
        label: t(`teams.modes.${mode}`),
        description: t(`teams.modeHints.${mode}`),
      }))}
      value={value}
      onChange={(mode) => mode !== value && onChange(mode)}
    />
  );
}
