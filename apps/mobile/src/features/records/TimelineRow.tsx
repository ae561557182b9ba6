import type { ResultRow } from '@chalkline/api';
import { getSchoolYear, parseDate, toCalendarDate } from '@chalkline/domain';
import { selectInstanceResults, selectResultSyncState } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, ListRow } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/locales';
import { createThemedStyles, radius, spacing } from '@/theme';
import type { ResultDefinition } from '@/tools/types';
import type { OpenResultMenu } from './useResultMenu';

function formatResultDate(createdAt: string, today: string, { t, formatDate }: Locale): string {
  const date = toCalendarDate(parseDate(createdAt));
  if (date === today) return t('common.today');
  return formatDate(date, getSchoolYear(date) === getSchoolYear(today) ? 'short' : 'medium');
}

interface TimelineRowProps {
  result: ResultRow;
  definition: ResultDefinition;
  today: string;
  onPress: OpenResultMenu;
}

export function TimelineRow({
  result,
  definition,
  today,
  onPress,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const instanceResults = useAppSelector((state) =>
    selectInstanceResults(state, result.toolInstanceId ?? ''),
  );
  const syncState = useAppSelector((state) => selectResultSyncState(state, result.id));
  const description = definition.describe(result, locale, instanceResults);
  const details = [
    formatResultDate(result.createdAt, today, locale),
    description.detail,
    syncState !== 'synced' && locale.t(`records.${syncState}`),
  ];
  return (
    <ListRow
      title={description.title}
      subtitle={details.filter(Boolean).join(' · ')}
      value={description.value}
      leading={
        <View>
          <Avatar icon={definition.icon} tone={definition.tone} />
          {syncState !== 'synced' && (
            <View style={styles.syncMark}>
              <Icon
                name={syncState === 'conflict' ? 'alert-circle' : 'cloud-upload'}
                color={syncState === 'conflict' ? 'danger' : 'warning'}
                size={15}
              />
            </View>
          )}
        </View>
      }
      onPress={() => onPress(result, description)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  syncMark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
