import { calculateAccuracy, IMPACT_ZONES, type ResultOf } from '@chalkline/domain';
import type { InstanceOf, ResultDefinition, ToolDefinition } from '../types';
import { ImpactEditorSheet } from './ImpactEditorSheet';
import { formatAccuracy, getImpactsTitle } from './impactFormat';
import { buildImpactsReport } from './impactsReport';
import { ImpactsScreen } from './ImpactsScreen';

const impactResult: ResultDefinition<ResultOf<'impact'>> = {
  tool: 'impact',
  icon: 'target',
  tone: 'info',
  getName: ({ t }) => t('impacts.name'),
  describe({ payload }, locale) {
    const zoneTexts = IMPACT_ZONES.map((zone) => {
      const accuracy = formatAccuracy(calculateAccuracy(payload.impacts, zone), locale);
      return `${locale.t(`impacts.zones.${zone}`)}\u00A0${accuracy}`;
    });
    return {
      title: getImpactsTitle(payload, locale),
      detail: zoneTexts.join(' · '),
      value: formatAccuracy(calculateAccuracy(payload.impacts), locale),
    };
  },
  getNumericValue: ({ payload }) => calculateAccuracy(payload.impacts).percent,
  getNumericUnit: () => 'percent',
  EditorSheet: ImpactEditorSheet,
};

export const impactsTool: ToolDefinition<InstanceOf<'impacts'>> = {
  id: 'impacts',
  icon: 'target',
  tone: 'info',
  getName: ({ t }) => t('impacts.name'),
  getInstanceTitle: (instance, locale) => getImpactsTitle(instance.settings, locale),
  Screen: ImpactsScreen,
  buildReport: buildImpactsReport,
  result: impactResult,
};
