import type { EventDetail, RsvpStatus } from '@/api';

export type AttendanceStatus = RsvpStatus['answer'] | 'waitlist' | 'standby';

export function getAttendanceStatus(rsvp: RsvpStatus): AttendanceStatus {
  if (rsvp.isStandby) return 'standby';
  return rsvp.waitlistPosition === null ? rsvp.answer : 'waitlist';
}

export function countOpenSpots({ attendees, capacity }: EventDetail): number {
  return capacity - attendees.filter(({ rsvp }) => getAttendanceStatus(rsvp) === 'in').length;
}
