import type { ToolInstanceRow } from '@chalkline/api';
import { getTimerStatus } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { findTool } from '@/tools/registry';
import type { SessionContext } from '@/tools/types';

interface UnfinishedInstance {
  instance: ToolInstanceRow;
  /** Names the students who have not finished. */
  description: string;
}

/** Returns the session's tool instances whose clock was not stopped and that still await students. */
export function useUnfinishedInstances(context: SessionContext): UnfinishedInstance[] {
  const locale = useLocale();
  const instances = useChildRows('toolInstance', context.session.id).filter(({ timerState }) =>
    ['running', 'paused'].includes(getTimerStatus(timerState)),
  );
  const descriptions = useAppSelector(
    (state) =>
      instances.map((instance) => {
        const results = selectInstanceResults(state, instance.id);
        const source = { ...context, instance, results, state, locale };
        return findTool(instance.tool)?.describeUnfinished?.(source);
      }),
    shallowEqual,
  );
  return instances.flatMap((instance, index) => {
    const description = descriptions[index];
    return description ? [{ instance, description }] : [];
  });
}
