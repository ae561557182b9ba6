import type { StudentRow } from '@chalkline/api';
import { filterResults, formatStudentName, getStudentInitials } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { Avatar, ToggleRow } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { describeHistory } from './historyFormat';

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
    <ToggleRow
      title={name}
      subtitle={
        copiedToName
          ? locale.t('classCopy.alreadyCopied', { name: copiedToName })
          : describeHistory({ masResults, swimSteps }, locale)
      }
      leading={<Avatar shape="circle" tone="info" initials={getStudentInitials(student)} />}
      toggleLabel={locale.t('classCopy.include', { name })}
      value={isSelected}
      onChange={onToggle}
    />
  );
}
