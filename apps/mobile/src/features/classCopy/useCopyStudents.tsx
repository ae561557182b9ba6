import type { ClassRow } from '@chalkline/api';
import {
  findCurrentClass,
  planStudentCopies,
  sortStudents,
  type StudentCopyPlan,
} from '@chalkline/domain';
import { selectChildRows, selectRootRows } from '@chalkline/sync';
import { useSheets } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import type { ClassValues } from '@/features/classes/classSchema';
import { runWithLoadedClass } from '@/hooks/useLoadedClass';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { buildCopyChanges, selectClassMembers } from './copyChanges';
import { NamesakeMatchSheet } from './NamesakeMatchSheet';

/** Each function resolves to false when nothing was copied. */
interface StudentCopier {
  copyToClass: (target: Pick<ClassRow, 'id' | 'name'>) => Promise<boolean>;
  /** Creates the class, unless a current one has the same name and school year. */
  copyToNewClass: (values: ClassValues) => Promise<boolean>;
}

export function useCopyStudents(
  sourceClass: ClassRow,
  studentIds: ReadonlySet<string>,
): StudentCopier {
  const { t } = useLocale();
  const sheets = useSheets();
  const showToast = useToast();
  const runtime = useRuntime();
  const { services, store, syncEngine } = runtime;

  /** Resolves to the plans with only the confirmed namesakes, or to null when cancelled. */
  const confirmNamesakes = async (
    plans: StudentCopyPlan[],
    targetName: string,
  ): Promise<StudentCopyPlan[] | null> => {
    const students = plans.filter(({ namesake }) => namesake).map(({ source }) => source);
    if (students.length === 0) return plans;
    const distinctIds = await new Promise<ReadonlySet<string> | null>((resolve) =>
      sheets.open(
        <NamesakeMatchSheet {...{ students, sourceClass, targetName }} onConfirm={resolve} />,
        () => resolve(null),
      ),
    );
    if (!distinctIds) return null;
    return plans.map((plan) =>
      distinctIds.has(plan.source.id) ? { ...plan, namesake: undefined } : plan,
    );
  };

  const copyToClass: StudentCopier['copyToClass'] = ({ id, name }) =>
    runWithLoadedClass(runtime, id, async (state) => {
      const sources = sortStudents(selectChildRows(state, 'student', sourceClass.id));
      const plans = await confirmNamesakes(
        planStudentCopies(sources, selectClassMembers(state, id)).filter(({ source }) =>
          studentIds.has(source.id),
        ),
        name,
      );
      if (!plans) return false;
      syncEngine.writeRows(buildCopyChanges(store.getState(), plans, sourceClass, id));
      const count = plans.filter(({ isCopied, namesake }) => !isCopied && !namesake).length;
      showToast(
        count > 0 ? t('classCopy.done', { count, name }) : t('classCopy.updated', { name }),
      );
      return true;
    }).catch(() => {
      showToast(t('classCopy.failed'), 'danger');
      return false;
    });

  const copyToNewClass: StudentCopier['copyToNewClass'] = async (values) => {
    const existingClass = findCurrentClass(selectRootRows(store.getState(), 'class'), values);
    if (existingClass?.id === sourceClass.id) {
      showToast(t('classCopy.sameClass'), 'warning');
      return false;
    }
    if (existingClass) return copyToClass(existingClass);
    const row = { id: services.generateId(), ...values };
    syncEngine.writeRows([{ table: 'class', row }]);
    return copyToClass(row);
  };

  return { copyToClass, copyToNewClass };
}
