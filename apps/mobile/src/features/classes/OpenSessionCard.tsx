import type { ClassRow, SessionRow } from '@chalkline/api';
import { findOpenSession } from '@chalkline/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { formatAttendanceCounts } from '@/features/attendance/attendanceFormat';
import { getSessionHref } from '@/features/sessions/sessionHref';
import { SessionStatusBadge } from '@/features/sessions/SessionStatusBadge';
import { useLoadedClass } from '@/hooks/useLoadedClass';
import { useLocale } from '@/hooks/useLocale';
import { useRoster } from '@/hooks/useRoster';
import { useChildRows } from '@/hooks/useRows';
import { applyOpacity, getTint, spacing, useTheme } from '@/theme';
import { formatSessionLabel } from '@/tools/shared';

interface OpenSessionCardProps {
  classRow: ClassRow;
  today: string;
}

/** Renders nothing when the class has no open session. */
export function OpenSessionCard({ classRow, today }: OpenSessionCardProps): ReactElement | null {
  const session = findOpenSession(useChildRows('session', classRow.id), today);
  return session ? <SessionCard classRow={classRow} session={session} /> : null;
}

function SessionCard({
  classRow,
  session,
}: {
  classRow: ClassRow;
  session: SessionRow;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const theme = useTheme();
  const { accentFill } = theme.colors;
  // Attendance comes from the exemptions, which load with the class's history.
  const isLoaded = useLoadedClass(classRow.id) === 'ready';
  const roster = useRoster(classRow.id, session.date);
  return (
    <Card style={[styles.card, { borderColor: getTint(theme, accentFill).borderColor }]}>
      <LinearGradient
        colors={[applyOpacity(accentFill, 0.16), applyOpacity(accentFill, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Row>
        <SessionStatusBadge session={session} />
      </Row>
      <Column gap="none">
        <Text variant="title">{formatSessionLabel({ classRow, session })}</Text>
        <Text variant="caption" color="textSecondary">
          {isLoaded
            ? formatAttendanceCounts(roster, locale)
            : t('common.studentCount', { count: roster.length })}
        </Text>
      </Column>
      <Button
        icon="play"
        label={t('sessions.resume')}
        accessibilityLabel={t('sessions.resumeNamed', { name: classRow.name })}
        onPress={() => router.push(getSessionHref(session))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden', gap: spacing.md } });
