import type { Attendee } from '@/api';

import { type AttendanceStatus, getAttendanceStatus } from './attendance';

export interface AttendeeItem {
  attendee: Attendee;
  /** Set on the first attendee of a section. */
  heading: string | null;
  isLast: boolean;
}

const sections: { status: AttendanceStatus; title: string }[] = [
  { status: 'in', title: 'In' },
  { status: 'waitlist', title: 'Waitlist' },
  { status: 'standby', title: 'On standby' },
  { status: 'out', title: 'Out' },
  { status: 'none', title: 'No answer' },
];

/** Groups `attendees` by status, keeping their order within each section. */
export function buildAttendeeItems(attendees: Attendee[]): AttendeeItem[] {
  return sections.flatMap(({ status, title }) => {
    const members = attendees.filter(({ rsvp }) => getAttendanceStatus(rsvp) === status);
    return members.map((attendee, index) => ({
      attendee,
      heading: index === 0 ? `${title} · ${members.length}` : null,
      isLast: index === members.length - 1,
    }));
  });
}
