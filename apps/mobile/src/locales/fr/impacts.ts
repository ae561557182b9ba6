import type * as en from '../en';

export const impacts: typeof en.impacts = {
  name: 'Impacts',
  title: 'Relevé d’impacts',
  drill: 'Nommer cet exercice',
  drillLabel: 'Nom',
  drillPlaceholder: 'Services, dégagés, amortis…',
  zones: { net: 'Filet', middle: 'Milieu', baseline: 'Fond' },
  out: 'Dehors',
  intoNet: 'Dans le filet',
  hint: 'Touchez le point de chute',
  court: 'Terrain',
  outcomes: { in: '{{zone}}, dedans', out: '{{zone}}, dehors' },
  percent: '{{value}}\u202F%',
  inCount: '{{inCount}} sur {{shotCount}}',
  noShot: 'Aucun coup',
  limitReached: '{{name}} a {{max}} impacts, le maximum par exercice. Commencez-en un autre.',
  removeLast: 'Retirer le dernier impact',
  columns: {
    in: '{{zone}} dedans',
    out: '{{zone}} dehors',
    percent: '{{zone}} %',
  },
};
