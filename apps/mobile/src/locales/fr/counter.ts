import type * as en from '../en';

export const counter: typeof en.counter = {
  name: 'Compteur',
  title: 'Compteur d’actions',
  introduction: 'Choisissez jusqu’à {{max}} actions à compter pour chaque élève.',
  actions: 'Actions',
  newAction: 'Nouvelle action',
  newActionPlaceholder: 'Rebonds, longueurs, smashs…',
  suggestions: {
    passes: 'Passes',
    shots: 'Tirs',
    goals: 'Buts',
    interceptions: 'Interceptions',
    lostBalls: 'Balles perdues',
    fouls: 'Fautes',
  },
  begin: 'Commencer à compter',
  editActions: 'Modifier les actions',
  actionTab: 'Par action',
  totalsTab: 'Totaux',
  action: 'Action',
  classTotal: 'Total de la classe',
  actionCount_one: '{{count}} action',
  actionCount_other: '{{count}} actions',
};
