import type { SessionRow } from '@chalkline/api';
import type { Href } from 'expo-router';

type SessionReference = Pick<SessionRow, 'id' | 'classId'>;

export function getSessionHref({ id, classId }: SessionReference): Href {
  return `/classes/${classId}/sessions/${id}`;
}

export function getSummaryHref({ id, classId }: SessionReference): Href {
  return `/classes/${classId}/sessions/${id}/summary`;
}
