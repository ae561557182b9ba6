import type { SessionRow } from '@chalkline/api';
import { findOpenSession } from '@chalkline/domain';
import { selectSessionResults } from '@chalkline/sync';
import { router } from 'expo-router';
import { useSheets, type MenuItem } from '@/components/sheets';
import { navigateBack } from '@/components/ui';
import { useArchiveGuard } from '@/hooks/useArchiveGuard';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { useRuntime } from '@/hooks/useRuntime';
import { buildSessionDeletion } from './deletions';
import { appendResultImpact, getSessionTitle } from './sessionFormat';
import { getSummaryHref } from './sessionHref';

/** Returns the function that opens the menu of `session`. */
export function useSessionMenu(session: SessionRow): () => void {
  const locale = useLocale();
  const { t } = locale;
  const { store, syncEngine } = useRuntime();
  const sheets = useSheets();
  const guardEdit = useArchiveGuard(session.classId);
  const today = useToday();
  const sessions = useChildRows('session', session.classId);
  const canResume = session.date === today && !findOpenSession(sessions, today);

  const deleteSession = async (): Promise<void> => {
    const isConfirmed = await sheets.confirmDeletion({
      title: t('sessions.deletion.title'),
      message: appendResultImpact(
        t('sessions.deletion.message'),
        selectSessionResults(store.getState(), session.id),
        locale,
      ),
    });
    if (!isConfirmed) return;
    navigateBack();
    syncEngine.writeRows(buildSessionDeletion(store.getState(), session));
  };

  const resumeItem: MenuItem = {
    label: t('sessions.resume'),
    icon: 'play',
    onPress: guardEdit(() =>
      syncEngine.writeRows([{ table: 'session', row: { ...session, endedAt: null } }]),
    ),
  };
  return () =>
    sheets.openMenu({
      title: getSessionTitle(session, locale),
      items: [
        ...(canResume ? [resumeItem] : []),
        {
          label: t('summary.title'),
          icon: 'message-star-outline',
          onPress: () => router.push(getSummaryHref(session)),
        },
        {
          label: t('sessions.deletion.action'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: guardEdit(deleteSession),
        },
      ],
    });
}
