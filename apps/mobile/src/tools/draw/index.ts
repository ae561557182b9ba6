import type { InstanceOf, ToolDefinition } from '../types';
import { buildDrawReport } from './drawReport';
import { DrawScreen } from './DrawScreen';

export const drawTool: ToolDefinition<InstanceOf<'draw'>> = {
  id: 'draw',
  icon: 'dice-5-outline',
  tone: 'team',
  getName: ({ t }) => t('draw.name'),
  getInstanceTitle: (_instance, { t }) => t('draw.title'),
  hasOneInstancePerSession: true,
  Screen: DrawScreen,
  buildReport: buildDrawReport,
};
