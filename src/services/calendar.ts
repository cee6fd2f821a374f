export interface CalendarDetails {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface CalendarEntry extends CalendarDetails {
  id: string;
  notes: string;
}

/** The phone's writable calendars. Only `requestPermission` can show a prompt. */
export interface DeviceCalendar {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  listEntries: (startDate: Date, endDate: Date) => Promise<CalendarEntry[]>;
  createEntry: (entry: Omit<CalendarEntry, 'id'>) => Promise<void>;
  updateEntry: (id: string, details: CalendarDetails) => Promise<void>;
}
