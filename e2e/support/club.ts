import { randomUUID } from 'node:crypto';

import { addDays, format } from 'date-fns';

import { parseSets } from '../../dev/testing/builders/results';
import type { ApiUser, TestServer } from './server';

/** A new group with a captain and a venue, arranged through the API. */
export class Club {
  constructor(
    private readonly server: TestServer,
    readonly captain: ApiUser,
    readonly group: { id: number; inviteCode: string },
    readonly venueId: number,
  ) {}

  /** The group's path, in the API and in the app. */
  get path() {
    return `/groups/${this.group.id}`;
  }

  async addPlayers(displayNames: string[]) {
    const players = await Promise.all(displayNames.map((name) => this.server.createUser(name)));
    for (const player of players) {
      const group = await player.post('/groups/join', { code: this.group.inviteCode });
      player.memberId = group.myMemberId;
    }
    return players;
  }

  addGuests(displayNames: string[]) {
    const items = displayNames.map((displayName) => ({ displayName }));
    return this.captain.post(`${this.path}/members/import`, { items });
  }

  /** Creates a series whose first event is `startsInDays` from today, and returns its events. */
  async createEvents({ startsInDays = 8, ...overrides } = {}) {
    const firstDate = addDays(new Date(), startsInDays);
    const series = await this.captain.post(`${this.path}/series`, {
      name: 'Winter League',
      format: 'roundRobin',
      playType: 'doubles',
      assignRule: 'ranking',
      venueId: this.venueId,
      firstDate: format(firstDate, 'yyyy-MM-dd'),
      weekday: firstDate.getDay(),
      startTime: '19:00',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      weeks: 3,
      courts: 1,
      ...overrides,
    });
    return (await this.captain.get(`/series/${series.id}/events`)).items;
  }

  async answerEvent(event, players: ApiUser[], answer = 'in') {
    for (const player of players) await player.put(`/events/${event.id}/rsvp`, { answer });
  }

  /** Answers In for `players`, publishes the proposal and returns its courts. */
  async publishCourts(event, players: ApiUser[] = []) {
    await this.answerEvent(event, players);
    const { version } = await this.captain.post(`/events/${event.id}/assign`);
    return (await this.captain.post(`/events/${event.id}/publish`, { version })).courts;
  }

  submitResult({ id, sideA, sideB }, score = '6-3 6-4', submitter = this.captain) {
    return submitter.post('/results', {
      assignmentId: id,
      sideA,
      sideB,
      sets: parseSets(score),
      clientId: randomUUID(),
    });
  }

  /** Submits and approves `score`. */
  async recordResult(court, score?: string) {
    const result = await this.submitResult(court, score);
    return this.captain.post(`/results/${result.id}/approve`);
  }
}

export async function createClub(
  server: TestServer,
  { name = 'Riverside Padel', sport = 'padel', captainName = 'Zoe Quinn' } = {},
) {
  const captain = await server.createUser(captainName);
  const group = await captain.post('/groups', { name, sport });
  captain.memberId = group.myMemberId;
  const venue = await captain.post(`/groups/${group.id}/venues`, {
    name: 'Riverside Club',
    addressText: '14 Mill Lane',
    courtCount: 6,
  });
  return new Club(server, captain, group, venue.id);
}
