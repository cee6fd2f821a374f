import { expect } from '@playwright/test';
import { subHours } from 'date-fns';

import type { ApiUser, TestServer } from './server';

/** Runs the server's jobs `hours` before the start of `event`. */
export async function runJobsBefore(server: TestServer, event, hours: number) {
  await server.setClock(subHours(event.startsAt, hours));
  await server.runJobs();
}

export async function waitForEmail(server: TestServer, user: ApiUser, subjectPart: string) {
  const findEmail = async () =>
    (await server.listEmails(user.session.user.email)).find(({ subject }) =>
      subject.includes(subjectPart),
    );
  await expect.poll(findEmail).toBeDefined();
  return findEmail();
}

export async function listPushTitles(server: TestServer, event) {
  const { items } = await server.anonymous.get('/dev/pushes');
  return items.filter(({ push }) => push.data.eventId === event.id).map(({ push }) => push.title);
}
