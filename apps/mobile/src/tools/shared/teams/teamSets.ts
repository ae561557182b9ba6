import type { TeamRow, ToolInstanceRow } from '@chalkline/api';
import { sortByCreation } from '@chalkline/domain';
import { useState } from 'react';
import { useClassRows } from '@/hooks/useRows';
import { filterInstanceTeams } from './teamRows';

/** The teams that one use of Teams or Random draw saved. */
export interface TeamSet {
  instance: ToolInstanceRow;
  teams: TeamRow[];
}

export interface TeamSetSelection {
  /** Newest first. */
  teamSets: TeamSet[];
  /** Undefined when the class has no saved teams. */
  selectedSet: TeamSet | undefined;
  /** Without `teamSet`, the selection follows the newest set again. */
  selectSet: (teamSet?: TeamSet) => void;
}

/** Returns the class's saved team sets from every session, newest first. */
export function useTeamSets(classId: string): TeamSet[] {
  const instances = useClassRows('toolInstance', classId);
  const teams = useClassRows('team', classId);
  return sortByCreation(instances.filter(({ tool }) => tool === 'teams' || tool === 'draw'))
    .reverse()
    .map((instance) => ({ instance, teams: filterInstanceTeams(teams, instance.id) }))
    .filter((teamSet) => teamSet.teams.length > 0);
}

/** Holds the state of a TeamSetPicker. The newest set is selected until another is chosen. */
export function useTeamSetSelection(classId: string): TeamSetSelection {
  const teamSets = useTeamSets(classId);
  const [selectedId, setSelectedId] = useState<string>();
  return {
    teamSets,
    selectedSet: teamSets.find(({ instance }) => instance.id === selectedId) ?? teamSets[0],
    selectSet: (teamSet) => setSelectedId(teamSet?.instance.id),
  };
}
