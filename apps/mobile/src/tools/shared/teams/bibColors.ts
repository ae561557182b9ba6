import type { TeamRow } from '@chalkline/api';
import type { ColorName } from '@/theme';

/** The values of `Team.color`, in the order in which new teams take them. */
export const BIB_COLORS = [
  'red',
  'blue',
  'green',
  'yellow',
  'orange',
  'purple',
  'pink',
  'grey',
] as const;

export type BibColor = (typeof BIB_COLORS)[number];

export function findBibColor(team: Pick<TeamRow, 'color'>): BibColor | undefined {
  return BIB_COLORS.find((color) => color === team.color);
}

/** Returns the theme colour of the team's bib, or the text colour for a team without one. */
export function getTeamColor(team: Pick<TeamRow, 'color'>): ColorName {
  const bibColor = findBibColor(team);
  return bibColor ? `${bibColor}Bib` : 'text';
}

/** Returns the colour of a shape that stands for the team, or undefined for a team without a bib. */
export function getBibFillColor(team: Pick<TeamRow, 'color'>): ColorName | undefined {
  const bibColor = findBibColor(team);
  if (bibColor === 'yellow' || bibColor === 'orange') return `${bibColor}BibFill`;
  return bibColor && `${bibColor}Bib`;
}
