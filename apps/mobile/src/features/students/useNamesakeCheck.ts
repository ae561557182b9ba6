import { findNamesakeIndexes, formatStudentName, type StudentName } from '@chalkline/domain';
import { useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';

interface NamesakeCheck {
  student: StudentName;
  /** The other students of the class. */
  classmates: readonly StudentName[];
  /** Runs at once when no classmate displays alike, otherwise if the teacher keeps the name. */
  onAccept: () => void;
  onRename: () => void;
}

/** Returns the function that prompts the teacher when a student would display like a classmate. */
export function useNamesakeCheck(): (check: NamesakeCheck) => void {
  const { t } = useLocale();
  const sheets = useSheets();
  return ({ student, classmates, onAccept, onRename }) => {
    if (findNamesakeIndexes([student], classmates).length === 0) {
      onAccept();
      return;
    }
    sheets.openMenu({
      title: t('students.namesake.title', { name: formatStudentName(student) }),
      message: t('students.namesake.message'),
      items: [
        {
          label: t('students.namesake.change'),
          description: t('students.namesake.changeDescription'),
          icon: 'pencil-outline',
          onPress: onRename,
        },
        { label: t('students.namesake.keep'), icon: 'account-multiple-outline', onPress: onAccept },
      ],
    });
  };
}
