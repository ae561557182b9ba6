import { SWIM_STEP_COUNT, type ResultOf } from '@chalkline/domain';
import type { InstanceOf, ResultDefinition, ToolDefinition } from '../types';
import { buildSwimmingReport, buildSwimmingStudentBlocks } from './swimmingReports';
import { SwimmingScreen } from './SwimmingScreen';
import { SwimmingSection } from './SwimmingSection';

// A swim Result records one lesson. The steps themselves are corrected in SwimmingSection.
const swimResult: ResultDefinition<ResultOf<'swim'>> = {
  tool: 'swim',
  icon: 'swim',
  tone: 'info',
  getName: ({ t }) => t('swimming.name'),
  describe({ payload }, { t }) {
    const sessionSteps = payload.sessionSteps ?? [];
    return {
      title: t('swimming.title'),
      detail:
        sessionSteps.length > 0
          ? t('swimming.sessionSteps', {
              count: sessionSteps.length,
              steps: sessionSteps.join(', '),
            })
          : undefined,
      value: `${payload.validatedSteps.length}/${SWIM_STEP_COUNT}`,
    };
  },
  getNumericValue: ({ payload }) => payload.validatedSteps.length,
  getNumericUnit: () => 'steps',
  getDeletionNote: ({ t }) => t('swimming.deletionNote'),
};

export const swimmingTool: ToolDefinition<InstanceOf<'swimming'>> = {
  id: 'swimming',
  icon: 'swim',
  tone: 'info',
  getName: ({ t }) => t('swimming.name'),
  getInstanceTitle: (_, { t }) => t('swimming.title'),
  hasOneInstancePerSession: true,
  Screen: SwimmingScreen,
  buildReport: buildSwimmingReport,
  result: swimResult,
  StudentSection: SwimmingSection,
  buildStudentBlocks: buildSwimmingStudentBlocks,
};
