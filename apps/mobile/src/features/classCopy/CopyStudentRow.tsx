import type { StudentRow } from '@chalkline/api';
import {
  countValidatedSteps,
  filterResults,
  formatStudentName,
  getLatestMas,
  getStudentInitials,
  SWIM_STEP_COUNT,
  type StudentHistory,
} from '@chalkline/domain';
import type { ReactElement } from 'react';
import { Avatar, ListRow, Toggle } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import type { Locale } from '@/locales';

/** "MAS 12.5 km/h · Swimming 9/10" */
export function describeHistory(history: StudentHistory, { t, formatNumber }: Locale): string {
  const masKmh = getLatestMas(history.masResults);
  const validated = countValidatedSteps(history.swimSteps);
  const parts = [
    masKmh !== null && t('common.masSpeed', { value: formatNumber(masKmh, 1) }),
    validated > 0 && t('classCopy.swimming', { validated, total: SWIM_STEP_COUNT }),
  ];
  return parts.filter(Boolean).join(' · ') || t('classCopy.noHistory');
}

interface CopyStudentRowProps {
  student: StudentRow;
  /** The name of the target class, when it already has this student's copy. */
  copiedToName: string | undefined;
  isSelected: boolean;
  onToggle: () => void;
}

export function CopyStudentRow({
  student,
  copiedToName,
  isSelected,
  onToggle,
}: CopyStudentRowProps): ReactElement {
  const locale = useLocale();
  const masResults = filterResults(useChildRows('result', student.id), 'mas');
  const swimSteps = useChildRows('swimStep', student.id);
  const name = formatStudentName(student);
  return (
    <ListRow
      title={name}
      subtitle={
        copiedToName
          ? locale.t('classCopy.alreadyCopied', { name: copiedToName })
          : describeHistory({ masResults, swimSteps }, locale)
      }
      leading={<Avatar shape="circle" tone="info" initials={getStudentInitials(student)} />}
      trailing={
        <Toggle
          label={locale.t('classCopy.include', { name })}
          value={isSelected}
          onChange={onToggle}
        />
      }
    />
  );
}
