import type { Page } from '@playwright/test';

import { pressButton } from './actions';
import type { Club } from './club';

/** Presses the keypad for `score`, such as "6-3 6-4". */
export async function typeScore(page: Page, score: string) {
  for (const key of score.split(/[ -]/)) await pressButton(page, key);
}

/** Publishes one doubles court, on which Ana and Marco are side A. */
export async function publishDoublesCourt(club: Club) {
  const players = await club.addPlayers([
    'Ana Ruiz',
    'Jonas Keller',
    'Lucía Ferrer',
    'Marco Bianchi',
  ]);
  const [event] = await club.createEvents();
  const [court] = await club.publishCourts(event, players);
  const eventPath = `${club.path}/events/${event.id}`;
  return { players, court, eventPath, entryPath: `${eventPath}/score/${court.id}` };
}
