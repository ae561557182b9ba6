import type { SessionRow } from '@chalkline/api';
import { isSessionOpen } from '@chalkline/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useClockValue, useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { formatMinutes } from './sessionFormat';

const POLL_INTERVAL_MS = 5_000;

export function SessionStatusBadge({ session }: { session: SessionRow }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isOpen = isSessionOpen(session, useToday());
  // A session that was left open on an earlier date has no known duration.
  const minutes = useClockValue(
    (nowMs) =>
      differenceInMinutes(
        isOpen ? nowMs : (session.endedAt ?? session.startedAt),
        session.startedAt,
      ),
    isOpen ? POLL_INTERVAL_MS : null,
  );
  const status = t(isOpen ? 'sessions.inSession' : 'sessions.ended');
  return (
    <Badge
      tone={isOpen ? 'accent' : 'neutral'}
      icon={isOpen ? 'record-circle-outline' : 'check'}
      label={minutes > 0 ? `${status} · ${formatMinutes(minutes, locale)}` : status}
    />
  );
}
