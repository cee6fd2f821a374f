import { Platform } from 'react-native';

import { deviceCalendar } from './calendar';

jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  ExpoCalendarEvent: { get: jest.fn() },
  SourceType: { LOCAL: 'local' },
  createCalendar: jest.fn(),
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const expoCalendar = jest.requireMock('expo-calendar');

const startDate = new Date('2027-01-12T18:00:00Z');
const endDate = new Date('2027-01-12T19:30:00Z');
const details = { title: 'Winter Ladder', location: 'Riverside Club', startDate, endDate };
const entry = { ...details, notes: 'Link' };

function buildCalendar(overrides = {}) {
  return { allowsModifications: true, isVisible: true, createEvent: jest.fn(), ...overrides };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('checks the permission without a prompt', async () => {
  expoCalendar.getCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await deviceCalendar.hasPermission()).toBe(false);
  expect(expoCalendar.requestCalendarPermissions).not.toHaveBeenCalled();
});

test.each([true, false])('returns %s from the permission prompt', async (granted) => {
  expoCalendar.requestCalendarPermissions.mockResolvedValue({ granted });

  expect(await deviceCalendar.requestPermission()).toBe(granted);
});

test('creates an entry in the default calendar on iOS', async () => {
  const calendar = buildCalendar();
  expoCalendar.getDefaultCalendarSync.mockReturnValue(calendar);

  await deviceCalendar.createEntry(entry);

  expect(calendar.createEvent).toHaveBeenCalledWith(entry);
});

test('creates an entry in the visible primary calendar on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const primary = buildCalendar({ isPrimary: true });
  const hidden = buildCalendar({ isPrimary: true, isVisible: false });
  expoCalendar.getCalendars.mockResolvedValue([hidden, buildCalendar(), primary]);

  await deviceCalendar.createEntry(entry);

  expect(primary.createEvent).toHaveBeenCalledWith(entry);
});

test('creates a local calendar on Android if none is writable', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const localCalendar = buildCalendar();
  expoCalendar.getCalendars.mockResolvedValue([buildCalendar({ allowsModifications: false })]);
  expoCalendar.createCalendar.mockResolvedValue(localCalendar);

  await deviceCalendar.createEntry(entry);

  expect(localCalendar.createEvent).toHaveBeenCalledWith(entry);
});

test('searches only the writable event calendars', async () => {
  const writable = buildCalendar();
  const readOnly = buildCalendar({ allowsModifications: false });
  expoCalendar.getCalendars.mockResolvedValue([readOnly, writable]);
  expoCalendar.listEvents.mockResolvedValue([]);

  await deviceCalendar.listEntries(startDate, endDate);

  expect(expoCalendar.getCalendars).toHaveBeenCalledWith('event');
  expect(expoCalendar.listEvents).toHaveBeenCalledWith([writable], startDate, endDate);
});

test('converts the timestamps and null fields of a native event', async () => {
  const timestamps = { startDate: startDate.toISOString(), endDate: endDate.toISOString() };
  expoCalendar.getCalendars.mockResolvedValue([buildCalendar()]);
  expoCalendar.listEvents.mockResolvedValue([
    { id: '7', title: 'Dentist', location: null, notes: null, ...timestamps },
  ]);

  expect(await deviceCalendar.listEntries(startDate, endDate)).toEqual([
    { id: '7', title: 'Dentist', location: '', notes: '', startDate, endDate },
  ]);
});

test('updates an entry by its id', async () => {
  const update = jest.fn();
  expoCalendar.ExpoCalendarEvent.get.mockResolvedValue({ update });

  await deviceCalendar.updateEntry('7', details);

  expect(expoCalendar.ExpoCalendarEvent.get).toHaveBeenCalledWith('7');
  expect(update).toHaveBeenCalledWith(details);
});
