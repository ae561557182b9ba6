import { selectInstanceResults } from '@chalkline/sync';
import { useAppSelector } from '@/hooks/useAppStore';
import type { ToolContext } from '../types';
import { listStartedParticipants, type StartedParticipant } from './participants';

/** Re-renders on every Result of the instance, so the component that holds the tiles avoids it. */
export function useStartedParticipants({ instanceId, roster }: ToolContext): StartedParticipant[] {
  const results = useAppSelector((state) => selectInstanceResults(state, instanceId));
  return listStartedParticipants(results, roster);
}
