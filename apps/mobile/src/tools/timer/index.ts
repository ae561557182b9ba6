import type { InstanceOf, ToolDefinition } from '../types';
import { getTimerSoundSchedule } from './timerSettings';
import { TimerToolScreen } from './TimerToolScreen';

export const timerTool: ToolDefinition<InstanceOf<'timer'>> = {
  id: 'timer',
  icon: 'timer-outline',
  tone: 'accent',
  getName: ({ t }) => t('timer.name'),
  getInstanceTitle: ({ settings }, { t }) => t(`timer.modes.${settings.mode}`),
  hasOneInstancePerSession: true,
  worksWithoutStudents: true,
  Screen: TimerToolScreen,
  getSoundSchedule: getTimerSoundSchedule,
};
