import { filterEarlierClasses } from '@chalkline/domain';
import { selectChildRows, selectRootRows } from '@chalkline/sync';
import { useEffect, useState } from 'react';
import { selectStudentHistory } from '@/features/classCopy/copyChanges';
import { runWithLoadedClass } from '@/hooks/useLoadedClass';
import { useRuntime } from '@/hooks/useRuntime';
import type { Runtime } from '@/state/runtime';
import type { EarlierStudent } from './importDraft';

export interface EarlierStudents {
  status: 'loading' | 'ready' | 'error';
  students: readonly EarlierStudent[];
}

/** Loads one class at a time, so that memory never holds all the years of history. */
async function readEarlierStudents(
  runtime: Runtime,
  schoolYear: string,
  targetClassId: string | undefined,
  signal: AbortSignal,
): Promise<EarlierStudent[]> {
  const classes = selectRootRows(runtime.store.getState(), 'class');
  const students: EarlierStudent[] = [];
  for (const classRow of filterEarlierClasses(classes, schoolYear)) {
    if (signal.aborted || classRow.id === targetClassId) continue;
    const classStudents = await runWithLoadedClass(runtime, classRow.id, (state) =>
      selectChildRows(state, 'student', classRow.id).map((student) => ({
        ...student,
        className: classRow.name,
        schoolYear: classRow.schoolYear,
        history: selectStudentHistory(state, student.id),
      })),
    );
    students.push(...classStudents);
  }
  return students;
}

/** Reads the students of the archived classes and of the years before `schoolYear`. */
export function useEarlierStudents(
  schoolYear: string,
  targetClassId: string | undefined,
): EarlierStudents {
  const runtime = useRuntime();
  const [earlier, setEarlier] = useState<EarlierStudents>({ status: 'loading', students: [] });
  useEffect(() => {
    const controller = new AbortController();
    const finishLoading = (outcome: EarlierStudents): void => {
      if (!controller.signal.aborted) setEarlier(outcome);
    };
    readEarlierStudents(runtime, schoolYear, targetClassId, controller.signal).then(
      (students) => finishLoading({ status: 'ready', students }),
      () => finishLoading({ status: 'error', students: [] }),
    );
    return () => controller.abort();
  }, [runtime, schoolYear, targetClassId]);
  return earlier;
}
