import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  type ExpoCalendar,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';

import nativeColors from '@/theme/nativeColors.json';

import type { CalendarEntry, DeviceCalendar } from '../calendar';

const localCalendarName = 'Upcourt';

async function listWritableCalendars(): Promise<ExpoCalendar[]> {
  // Without an entity type, iOS also requires the reminders permission.
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.allowsModifications);
}

/** Android has no default calendar, and a phone without an account has no calendar at all. */
async function resolveTargetCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = (await listWritableCalendars()).filter((calendar) => calendar.isVisible);
  return (
    calendars.find((calendar) => calendar.isPrimary) ??
    calendars[0] ??
    createCalendar({
      title: localCalendarName,
      name: localCalendarName,
      color: nativeColors.notificationTint,
      source: { name: localCalendarName, type: SourceType.LOCAL, isLocalAccount: true },
      ownerAccount: localCalendarName,
      accessLevel: CalendarAccessLevel.OWNER,
      isVisible: true,
      isSynced: true,
    })
  );
}

async function listEntries(startDate: Date, endDate: Date): Promise<CalendarEntry[]> {
  const calendars = await listWritableCalendars();
  // An empty list would select every calendar, including the read-only ones.
  if (calendars.length === 0) return [];
  const events = await listEvents(calendars, startDate, endDate);
  return events.map((event) => ({
    id: event.id,
    title: event.title,
    location: event.location ?? '',
    notes: event.notes ?? '',
    startDate: new Date(event.startDate),
    endDate: new Date(event.endDate),
  }));
}

export const deviceCalendar: DeviceCalendar = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  requestPermission: async () => (await requestCalendarPermissions()).granted,
  listEntries,
  async createEntry(entry) {
    const calendar = await resolveTargetCalendar();
    await calendar.createEvent(entry);
  },
  async updateEntry(id, details) {
    const event = await ExpoCalendarEvent.get(id);
    await event.update(details);
  },
};
