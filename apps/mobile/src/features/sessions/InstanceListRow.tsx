import type { ToolInstanceRow } from '@chalkline/api';
import { getTimerStatus } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, ListRow } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { findTool } from '@/tools/registry';
import { getInstanceTitle } from './sessionFormat';

interface InstanceListRowProps {
  instance: ToolInstanceRow;
  isClockActive: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function InstanceListRow({
  instance,
  isClockActive,
  trailing,
  onPress,
}: InstanceListRowProps): ReactElement {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const resultCount = useAppSelector((state) => selectInstanceResults(state, instance.id).length);
  const tool = findTool(instance.tool);
  const isPaused = getTimerStatus(instance.timerState) === 'paused';
  const details = [
    formatDate(instance.createdAt, 'time'),
    resultCount > 0 && t('common.studentCount', { count: resultCount }),
    isClockActive && t(isPaused ? 'clock.paused' : 'sessions.recorded.running'),
  ];
  return (
    <ListRow
      title={getInstanceTitle(instance, locale)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Avatar icon={tool?.icon} tone={tool?.tone} />}
      trailing={trailing}
      hasChevron={!trailing}
      onPress={onPress}
    />
  );
}
