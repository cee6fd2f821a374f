import { useEffect } from 'react';

import { api, type ScoreTask } from '@/api';

/** Caches the events of `tasks` with their courts, so that their scores can be entered offline. */
export function useScoreEventPrefetch(tasks: ScoreTask[]): void {
  const prefetchEvent = api.usePrefetch('getEvent', { force: true });

  useEffect(() => {
    for (const { event } of tasks) prefetchEvent({ eventId: event.id });
  }, [tasks, prefetchEvent]);
}
