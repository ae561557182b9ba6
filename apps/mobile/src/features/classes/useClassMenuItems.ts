import type { ClassRow } from '@chalkline/api';
import { router } from 'expo-router';
import type { MenuItem } from '@/components/sheets';
import { usePrintClassRecords } from '@/features/records';
import { useLocale } from '@/hooks/useLocale';

/** Returns the destinations of Class Home's menu that apply to `classRow`. */
export function useClassMenuItems(classRow: ClassRow, hasStudents: boolean): MenuItem[] {
  const { t } = useLocale();
  const printRecords = usePrintClassRecords(classRow);
  const classId = classRow.id;
  const isActive = !classRow.archivedAt;
  const items: (MenuItem | false)[] = [
    isActive && {
      label: t('classes.home.addStudent'),
      icon: 'account-plus-outline',
      onPress: () => router.push(`/classes/${classId}/students/edit`),
    },
    isActive && {
      label: t('classes.empty.import'),
      icon: 'file-import-outline',
      onPress: () => router.push({ pathname: '/import', params: { classId } }),
    },
    {
      label: t('sessions.title'),
      icon: 'history',
      onPress: () => router.push(`/classes/${classId}/sessions`),
    },
    hasStudents && {
      label: t('classes.home.termTable'),
      icon: 'table-large',
      onPress: () => router.push(`/classes/${classId}/term`),
    },
    hasStudents && {
      label: t('classes.home.printRecords'),
      icon: 'printer-outline',
      onPress: printRecords,
    },
    isActive &&
      hasStudents && {
        label: t('students.abilities.title'),
        icon: 'signal-cellular-2',
        onPress: () => router.push(`/classes/${classId}/abilities`),
      },
    hasStudents && {
      label: t('classes.home.copy'),
      icon: 'content-copy',
      onPress: () => router.push(`/classes/${classId}/copy`),
    },
  ];
  return items.filter((item) => item !== false);
}
