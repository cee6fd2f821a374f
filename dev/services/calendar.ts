import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { CalendarEntry, DeviceCalendar } from '@/services/calendar';
import { deviceCalendar } from '@/services/native/calendar';

import { FakeCalendar } from './FakeCalendar';

function logEntry(entry: CalendarEntry): void {
  console.info(`[calendar] ${JSON.stringify(entry)}`);
}

/** In a browser, `?calendarPermission=blocked` simulates a denied permission. */
export function createDevCalendar(): DeviceCalendar {
  if (Platform.OS === 'web') {
    const permission = new URLSearchParams(window.location.search).get('calendarPermission');
    return new FakeCalendar(permission === 'blocked' ? permission : 'requestable', logEntry);
  }
  // Expo Go lacks the calendar module.
  return isRunningInExpoGo() ? new FakeCalendar('requestable', logEntry) : deviceCalendar;
}
