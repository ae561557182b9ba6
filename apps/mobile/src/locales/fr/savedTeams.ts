import type { savedTeams as english } from '../en/savedTeams';

export const savedTeams: typeof english = {
  label: 'Équipes',
  teamCount_one: '{{count}} équipe',
  teamCount_other: '{{count}} équipes',
  playerCount_one: '{{count}} élève',
  playerCount_other: '{{count}} élèves',
  thisSession: 'Cette séance, {{time}}',
  choose: 'Choisir les équipes',
  build: 'Former les équipes',
  buildNew: 'Former de nouvelles équipes',
  emptyTitle: 'Aucune équipe enregistrée',
  emptyMessage: 'Formez-les dans l’outil Équipes, puis revenez ici.',
  noPresentMember: 'Aucun présent',
  colors: {
    red: 'Rouges',
    blue: 'Bleus',
    green: 'Verts',
    yellow: 'Jaunes',
    orange: 'Orange',
    purple: 'Violets',
    pink: 'Roses',
    grey: 'Gris',
  },
};
