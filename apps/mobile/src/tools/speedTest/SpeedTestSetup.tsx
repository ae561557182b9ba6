import {
  isProgressive,
  PROGRESSIVE_PROTOCOLS,
  type BeepKind,
  type SpeedTestProtocol,
} from '@chalkline/domain';
import type { ReactElement } from 'react';
import { SoundBanner, SoundCheckRow } from '@/components/clock';
import { KeypadStepper } from '@/components/keypad';
import { useSheets } from '@/components/sheets';
import { ParticipantPicker } from '@/components/studentGrid';
import { Avatar, Button, ListCard, ListRow } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, listStudentIds } from '@/hooks/useRoster';
import { formatDistance, ToolScreen, toParticipantIds } from '../shared';
import { BeepScheduleSheet } from './BeepScheduleSheet';
import { ProtocolPicker } from './ProtocolPicker';
import {
  filterListedStudents,
  getLapDistanceM,
  type SpeedTestClock,
  type SpeedTestContext,
  type SpeedTestSettings,
} from './speedTestSettings';

const LAP_DISTANCE_RANGE_M = { min: 20, max: 2000 };
const PROGRESSIVE_SOUNDS: BeepKind[] = ['marker', 'stage', 'end'];
const TIMED_RUN_SOUNDS: BeepKind[] = ['start', 'end'];

interface SpeedTestSetupProps {
  context: SpeedTestContext;
  clock: SpeedTestClock;
  settings: SpeedTestSettings;
  onChange: (settings: SpeedTestSettings) => void;
  onSkipClock: () => void;
}

export function SpeedTestSetup({
  context,
  clock,
  settings,
  onChange,
  onSkipClock,
}: SpeedTestSetupProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const { protocol } = settings;
  const participants = filterPresent(filterListedStudents(context.roster, settings));
  const lapDistanceM = getLapDistanceM(settings);
  const setLapDistance = (value: number): void => onChange({ ...settings, lapDistanceM: value });
  const setProtocol = (value: SpeedTestProtocol): void =>
    onChange({ ...settings, protocol: value });

  return (
    <ToolScreen
      context={context}
      title={t('speedTest.name')}
      hidesExport
      footer={
        <Button
          fill
          icon="play"
          label={participants.length > 0 ? t('common.start') : t('speedTest.noParticipants')}
          disabled={participants.length === 0}
          isLoading={clock.isStarting}
          onPress={() => clock.start(settings)}
        />
      }
    >
      <SoundBanner clock={clock} />
      <ProtocolPicker value={protocol} onChange={setProtocol} />
      <ListCard>
        {isProgressive(protocol) ? (
          <ListRow
            leading={<Avatar icon="traffic-cone" tone="accent" />}
            title={t('speedTest.markers', {
              distance: formatDistance(PROGRESSIVE_PROTOCOLS[protocol].markerDistanceM, locale),
            })}
            subtitle={t('speedTest.markersHint')}
            hasChevron
            onPress={() => sheets.open(<BeepScheduleSheet protocol={protocol} />)}
          />
        ) : (
          <KeypadStepper
            {...LAP_DISTANCE_RANGE_M}
            label={t('speedTest.lapDistance')}
            hint={t('speedTest.lapDistanceHint')}
            value={lapDistanceM}
            step={10}
            formatValue={(value) => formatDistance(value, locale)}
            onChange={setLapDistance}
            mode="integer"
            unit={t('speedTest.units.metres')}
          />
        )}
        <ParticipantPicker
          roster={context.roster}
          selectedIds={listStudentIds(participants)}
          onChange={(ids) =>
            onChange({ ...settings, studentIds: toParticipantIds(context.roster, ids) })
          }
        />
        <SoundCheckRow kinds={isProgressive(protocol) ? PROGRESSIVE_SOUNDS : TIMED_RUN_SOUNDS} />
      </ListCard>
      {!isProgressive(protocol) && (
        <Button
          variant="link"
          label={t('speedTest.skipClock')}
          disabled={participants.length === 0 || clock.isStarting}
          onPress={onSkipClock}
        />
      )}
    </ToolScreen>
  );
}
