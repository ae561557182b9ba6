import type { ReactElement } from 'react';
import { SegmentedField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

const START_MODES = ['mass', 'staggered'] as const;

type StartMode = (typeof START_MODES)[number];

interface StartModeFieldProps {
  value: StartMode;
  onChange: (startMode: StartMode) => void;
}

export function StartModeField({ value, onChange }: StartModeFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <SegmentedField
      label={t('tools.startMode.label')}
      options={START_MODES.map((startMode) => ({
        value: startMode,
        label: t(`tools.startMode.${startMode}`),
        description: t(`tools.startMode.${startMode}Hint`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
