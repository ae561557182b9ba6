export { BIB_COLORS, findBibColor, type BibColor } from './bibColors';
export { BibIcon, TeamLabel } from './TeamLabel';
export {
  buildTeamChanges,
  copyTeams,
  formatMemberNames,
  getMembers,
  getPresentMembers,
  getUnassignedStudents,
  selectInstanceTeams,
  useInstanceTeams,
  type TeamInput,
} from './teamRows';
export { buildTeamSetMenuItems, TeamSetPicker } from './TeamSetPicker';
export { useTeamSets, useTeamSetSelection } from './teamSets';
export { StudentPills } from './StudentPills';
export { TeamCard, TeamGrid } from './TeamCard';
export { buildTeamsReport, buildTeamListsBlock } from './teamsReport';
export { useLateArrivalMenus } from './useLateArrivalMenus';
export { formatGroupSize } from './groupSize';
