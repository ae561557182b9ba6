import type { OrienteeringControlRow, Schemas } from '@chalkline/api';
import { compareIds, type CourseControl } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { buildDeletions } from '@/state/deletions';

export type OrienteeringSettings = Schemas['OrienteeringSettings'];

/** What the set-up edits: the instance's settings and its controls, in order. */
export interface EventSetup {
  settings: OrienteeringSettings;
  controls: CourseControl[];
}

/** Returns the controls of `instanceId` among `rows`, in order. */
export function filterInstanceControls(
  rows: readonly OrienteeringControlRow[],
  instanceId: string | null | undefined,
): CourseControl[] {
  return rows
    .filter((row) => row.toolInstanceId === instanceId)
    .sort((left, right) => (left.order ?? 0) - (right.order ?? 0) || compareIds(left, right))
    .map(({ id, code, points }) => ({ id, code, points }));
}

/** Returns `setup` with new control ids, so that another instance can own its controls. */
export function copySetup(
  { settings, controls }: EventSetup,
  generateId: () => string,
): EventSetup {
  const newIdByOldId = new Map(controls.map(({ id }) => [id, generateId()]));
  const courses = settings.courses?.map(({ name, controlIds }) => ({
    name,
    controlIds: controlIds.flatMap((id) => newIdByOldId.get(id) ?? []),
  }));
  return {
    settings: { ...settings, courses: courses ?? null },
    controls: controls.map((control) => ({
      ...control,
      id: newIdByOldId.get(control.id) ?? control.id,
    })),
  };
}

/** Returns `setup` without the control, and without any course that it leaves empty. */
export function removeControl({ settings, controls }: EventSetup, controlId: string): EventSetup {
  const courses = (settings.courses ?? [])
    .map((course) => ({
      ...course,
      controlIds: course.controlIds.filter((id) => id !== controlId),
    }))
    .filter((course) => course.controlIds.length > 0);
  return {
    settings: { ...settings, courses },
    controls: controls.filter(({ id }) => id !== controlId),
  };
}

/** Returns the changes that turn `storedRows` into `controls`. */
export function buildControlChanges(
  storedRows: readonly OrienteeringControlRow[],
  controls: readonly CourseControl[],
  owner: { sessionId: string; toolInstanceId: string },
): RowChange[] {
  const changedRows = controls
    .map((control, index) => ({ ...control, ...owner, order: index + 1 }))
    .filter(({ id, code, points, order }) => {
      const stored = storedRows.find((row) => row.id === id);
      return stored?.code !== code || stored.points !== points || stored.order !== order;
    });
  const deletedRows = storedRows.filter((row) => !controls.some(({ id }) => id === row.id));
  return [
    ...changedRows.map((row): RowChange => ({ table: 'orienteeringControl', row })),
    ...buildDeletions('orienteeringControl', deletedRows),
  ];
}
