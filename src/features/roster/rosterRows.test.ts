import { buildRosterMember } from '@dev/testing/builders/roster';

import { buildRosterRows, getRowKey } from './rosterRows';

const roster = {
  items: [
    buildRosterMember({
      id: 1,
      displayName: 'Ana Ruiz',
      role: 'captain',
      email: 'ar@club.example',
    }),
    buildRosterMember({ id: 2, displayName: 'Lucía Ferrer', isSub: true }),
  ],
  invitations: [{ id: 1, email: 'mia@club.example', sentAt: '2027-01-08T10:00:00Z' }],
};

test.each([
  ['all', '', ['2 members', 'member-1', 'member-2', '1 pending invitation', 'invitation-1']],
  ['captains', '', ['1 member', 'member-1']],
  ['subs', '', ['1 member', 'member-2']],
  ['invited', '', ['1 pending invitation', 'invitation-1']],
  ['all', ' LUCIA ', ['1 member', 'member-2']],
  ['all', '@club', ['1 member', 'member-1', '1 pending invitation', 'invitation-1']],
  ['subs', 'ana', []],
])('filter %s with search text "%s" lists %j', (filter, searchText, expectedKeys) => {
  expect(buildRosterRows(roster, filter, searchText).map(getRowKey)).toEqual(expectedKeys);
});
