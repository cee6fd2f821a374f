import { z } from 'zod';

/** `kind` is any string, because a newer server can send kinds that this version does not know. */
export const notificationTargetSchema = z.object({
  kind: z.string(),
  groupId: z.int(),
  eventId: z.int().nullish(),
  threadId: z.int().nullish(),
});

type Target = z.infer<typeof notificationTargetSchema>;

/** Maps a push's data or a listed notification's target to the screen that it opens. */
export function getNotificationRoute({ kind, groupId, eventId, threadId }: Target): string {
  const groupRoute = `/groups/${groupId}`;
  switch (kind) {
    case 'resultSubmitted':
      return `${groupRoute}/results`;
    case 'reportOpened':
      return `${groupRoute}/reports`;
    case 'seriesChanged':
    case 'seriesShortened':
      return `${groupRoute}/schedule`;
  }
  if (threadId) return `${groupRoute}/threads/${threadId}`;
  return eventId ? `${groupRoute}/events/${eventId}` : groupRoute;
}
