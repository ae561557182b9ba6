export { BIB_COLORS, findBibColor, getTeamColor, type BibColor } from './bibColors';
export { BibIcon, TeamLabel } from './TeamLabel';
export {
  buildTeamChanges,
  copyTeams,
  formatMemberNames,
  getMembers,
  getPresentMembers,
  selectInstanceTeams,
  useInstanceTeams,
  type TeamInput,
} from './teamRows';
export { buildTeamSetMenuItems, TeamSetPicker } from './TeamSetPicker';
export { useTeamSets, useTeamSetSelection, type TeamSet } from './teamSets';
