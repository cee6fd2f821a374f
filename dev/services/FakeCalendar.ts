import type { CalendarDetails, CalendarEntry, DeviceCalendar } from '@/services/calendar';

/** An in-memory calendar. End-to-end tests read its writes from the console, through `onWrite`. */
export class FakeCalendar implements DeviceCalendar {
  entries: CalendarEntry[] = [];
  private nextId = 1;

  constructor(
    public permission: 'granted' | 'requestable' | 'blocked' = 'requestable',
    private readonly onWrite?: (entry: CalendarEntry) => void,
  ) {}

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'requestable') this.permission = 'granted';
    return this.hasPermission();
  }

  async listEntries(startDate: Date, endDate: Date): Promise<CalendarEntry[]> {
    return this.entries.filter((entry) => entry.endDate >= startDate && entry.startDate <= endDate);
  }

  async createEntry(values: Omit<CalendarEntry, 'id'>): Promise<void> {
    const entry = { ...values, id: String(this.nextId++) };
    this.entries.push(entry);
    this.onWrite?.(entry);
  }

  async updateEntry(id: string, details: CalendarDetails): Promise<void> {
    const entry = this.entries.find((candidate) => candidate.id === id);
    if (!entry) throw new Error(`No calendar entry has id ${id}`);
    Object.assign(entry, details);
    this.onWrite?.(entry);
  }
}
