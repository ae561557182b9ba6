import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '@/components/ui';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useChildRows } from '@/hooks/useRows';
import { NoStudentsState } from './NoStudentsState';

/** A Screen about the current class's students, which prompts to add some when there are none. */
export function RosterScreen(props: ScreenProps): ReactElement {
  const classRow = useCurrentClass();
  const students = useChildRows('student', classRow.id);
  const overline = props.overline ?? classRow.name;
  if (students.length > 0) return <Screen {...props} overline={overline} />;
  return (
    <Screen title={props.title} overline={overline}>
      <NoStudentsState classId={classRow.id} />
    </Screen>
  );
}
