import type { ClassRow, SessionRow } from '@chalkline/api';
import { getClassInitials, sortSessions } from '@chalkline/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSheets } from '@/components/sheets';
import { Card, IconButton, ListRow } from '@/components/ui';
import { getSessionTitle } from '@/features/sessions/sessionFormat';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { spacing, type Tone } from '@/theme';
import { formatClassSize } from './classFormat';
import { useClassActions } from './useClassActions';

interface ClassCardProps {
  classRow: ClassRow;
  today: string;
  tone?: Tone;
}

export function ClassCard({ classRow, today, tone }: ClassCardProps): ReactElement {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const sheets = useSheets();
  const { menuItems } = useClassActions(classRow);
  const studentCount = useChildRows('student', classRow.id).length;
  const [lastSession] = sortSessions(useChildRows('session', classRow.id));

  const formatLastSession = (session: SessionRow): string =>
    t(session.date === today ? 'classes.lastSessionToday' : 'classes.lastSessionOn', {
      activity: getSessionTitle(session, locale),
      date: formatDate(session.date, 'short'),
    });
  // The students and sessions of an archived class are not loaded until it is opened.
  const subtitleLines = classRow.archivedAt
    ? [classRow.schoolYear, classRow.level]
    : [
        formatClassSize(classRow, studentCount, locale),
        lastSession && formatLastSession(lastSession),
      ];

  return (
    <Card style={styles.card}>
      <ListRow
        title={classRow.name}
        subtitle={subtitleLines.filter(Boolean).join('\n')}
        monogram={{ size: 52, tone, initials: getClassInitials(classRow.name) }}
        trailing={
          <IconButton
            variant="plain"
            icon="dots-horizontal"
            label={t('classes.options', { name: classRow.name })}
            onPress={() => sheets.openMenu({ title: classRow.name, items: menuItems })}
          />
        }
        onPress={() => router.push(`/classes/${classRow.id}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs, paddingRight: spacing.xs },
});
