import { COUNTDOWN_LIMITS, getCountdownDurationS, isValidCountdown } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { SoundCheckRow } from '@/components/clock';
import { KeypadStepper } from '@/components/keypad';
import { Avatar, Banner, ListCard, ListRow, ToggleRow } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { PresetList } from './PresetList';
import type { TimerSettings } from './timerSettings';

const { minWorkS, maxRounds, maxDurationS } = COUNTDOWN_LIMITS;
const FIELDS = [
  { name: 'workS', min: minWorkS, max: maxDurationS, step: 5, isTime: true },
  { name: 'restS', min: 0, max: maxDurationS, step: 5, isTime: true },
  { name: 'rounds', min: 1, max: maxRounds, step: 1, isTime: false },
] as const;

interface CountdownFormProps {
  settings: TimerSettings;
  onChange: (settings: TimerSettings) => void;
}

export function CountdownForm({ settings, onChange }: CountdownFormProps): ReactElement {
  const { t, formatDuration } = useLocale();
  const isValid = isValidCountdown(settings);
  return (
    <>
      <ListCard>
        {FIELDS.map(({ name, min, max, step, isTime }) => {
          const label = t(`timer.fields.${name}`);
          const setValue = (value: number): void =>
            onChange({ ...settings, [name]: Math.round(value) });
          return (
            <KeypadStepper
              key={name}
              label={label}
              value={settings[name]}
              min={min}
              max={max}
              step={step}
              formatValue={isTime ? formatDuration : String}
              onChange={setValue}
              mode={isTime ? 'time' : 'integer'}
            />
          );
        })}
        <ListRow
          title={t('timer.total')}
          titleColor="textSecondary"
          value={formatDuration(getCountdownDurationS(settings))}
        />
      </ListCard>
      {!isValid && <Banner tone="danger" message={t('timer.invalid')} />}
      <PresetList
        countdown={settings}
        onSelect={({ workS, restS, rounds }) => onChange({ ...settings, workS, restS, rounds })}
      />
      <ListCard>
        <SoundCheckRow kinds={['work', 'rest', 'end']} />
        <ToggleRow
          leading={<Avatar icon="music" tone="accent" />}
          title={t('timer.overMusic')}
          subtitle={t(settings.mixesWithMusic ? 'timer.overMusicOn' : 'timer.overMusicOff')}
          value={settings.mixesWithMusic ?? false}
          onChange={(mixesWithMusic) => onChange({ ...settings, mixesWithMusic })}
        />
      </ListCard>
    </>
  );
}
