import type { ClassRow } from '@chalkline/api';
import { getSchoolYear } from '@chalkline/domain';
import { selectRootRows } from '@chalkline/sync';
import { shallowEqual } from 'react-redux';
import { selectClassMembers } from '@/features/classCopy/copyChanges';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClockValue';
import type { ImportDestination } from './importDraft';

export function useImportDestination(targetClass: ClassRow | undefined): ImportDestination {
  const today = useToday();
  const classes = useAppSelector((state) => selectRootRows(state, 'class'));
  const memberLists = useAppSelector(
    (state) =>
      classes
        .filter(({ id, archivedAt }) => !archivedAt || id === targetClass?.id)
        .map(({ id }) => selectClassMembers(state, id)),
    (previous, next) =>
      previous.length === next.length &&
      previous.every((members, index) => shallowEqual(members, next[index])),
  );
  return {
    targetClass,
    schoolYear: targetClass?.schoolYear ?? getSchoolYear(today),
    classes,
    getMembers: (classId) => memberLists.find((members) => members.classId === classId),
  };
}
