import type { TimerState } from '@chalkline/api';
import type { SpeedTestProtocol } from '@chalkline/domain';
import type { ReactElement, ReactNode } from 'react';
import { LeadInOverlay, PauseButton, SoundTitleOverlay } from '@/components/clock';
import { StudentGrid } from '@/components/studentGrid';
import { Button, Column } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useLocale } from '@/hooks/useLocale';
import { ToolScreen } from '../shared';
import { formatTestOverline } from './masFormat';
import type { SpeedTestClock, SpeedTestContext, SpeedTestSettings } from './speedTestSettings';

export interface RunProps<Protocol extends SpeedTestProtocol> {
  context: SpeedTestContext;
  clock: SpeedTestClock;
  timerState: TimerState;
  settings: SpeedTestSettings;
  protocol: Protocol;
}

interface RunScreenProps extends RunProps<SpeedTestProtocol> {
  clockCard: ReactNode;
  tiles: ReactElement[];
  actions?: ReactNode;
  onFinish: () => void;
}

/** The layout of every protocol while its clock runs. */
export function RunScreen({
  context,
  clock,
  timerState,
  protocol,
  clockCard,
  tiles,
  actions,
  onFinish,
}: RunScreenProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <ToolScreen
      context={context}
      title={t('speedTest.name')}
      overline={formatTestOverline(context, protocol, locale)}
      actions={
        <>
          {actions}
          {clock.status === 'running' && <PauseButton clock={clock} isIconOnly />}
        </>
      }
      titleOverlay={<SoundTitleOverlay clock={clock} />}
      hidesExport
      isScrollable={false}
      isWide
      footer={
        <>
          {clock.status === 'paused' ? (
            <PauseButton clock={clock} />
          ) : (
            <UndoButton scopeId={context.instanceId} />
          )}
          <Button
            fill
            variant={clock.status === 'paused' ? 'secondary' : 'primary'}
            icon="stop"
            label={t('common.finish')}
            onPress={onFinish}
          />
        </>
      }
    >
      {clockCard}
      <Column fill>
        <StudentGrid>{tiles}</StudentGrid>
        <LeadInOverlay timerState={timerState} />
      </Column>
    </ToolScreen>
  );
}
