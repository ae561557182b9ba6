import type { Schemas } from '@chalkline/api';
import { deriveTeamId } from '@chalkline/domain';
import type { Locale } from '@/locales';
import { BIB_COLORS, type TeamInput } from '../shared';
import type { InstanceOf, ToolContext } from '../types';

export type DrawSettings = Schemas['DrawSettings'];
export type DrawContext = ToolContext<InstanceOf<'draw'>>;

const DEFAULT_GROUP_COUNT = 4;

/** A new session keeps the last mode and group count, and starts with no one drawn. */
export function getDrawSettings({ instance, previousInstance }: DrawContext): DrawSettings {
  return (
    instance?.settings ?? {
      mode: previousInstance?.settings.mode ?? 'student',
      groupCount: previousInstance?.settings.groupCount ?? DEFAULT_GROUP_COUNT,
    }
  );
}

/** Returns the drawn groups as Team rows. They have bib colours when there are enough colours. */
export function buildGroupTeams(
  { id, sessionId, settings }: InstanceOf<'draw'>,
  { t }: Locale,
): TeamInput[] {
  const groups = settings.groups ?? [];
  return groups.map((studentIds, index) => ({
    id: deriveTeamId(id, index),
    sessionId,
    toolInstanceId: id,
    name: t('draw.groupName', { number: index + 1 }),
    color: groups.length <= BIB_COLORS.length ? BIB_COLORS[index] : null,
    studentIds,
  }));
}
