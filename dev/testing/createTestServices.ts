import { jest } from '@jest/globals';

import { createHttpClient } from '@/api';
import { SystemDateTimePicker } from '@/components/fields/SystemDateTimePicker';
import type { Services } from '@/services';
import { focusScreenReader } from '@/services/native/focusScreenReader';

import { FakeCalendar } from '../services/FakeCalendar';
import { FakePushClient } from '../services/FakePushClient';
import type { FakeServer } from './FakeServer';
import { FakeSocketServer } from './FakeSocketServer';

export function createTestServices(server: FakeServer): Services {
  const httpClient = createHttpClient('http://localhost');
  httpClient.defaults.adapter = (config) => server.handleRequest(config);
  return {
    httpClient,
    openSocket: new FakeSocketServer().openSocket,
    crashReporter: { recordError: jest.fn(), setUserId: jest.fn() },
    DateTimePicker: SystemDateTimePicker,
    focusScreenReader,
    MapView: () => null,
    pickFile: jest.fn<Services['pickFile']>(),
    pushClient: new FakePushClient(),
    shareText: jest.fn<Services['shareText']>(),
    shareCsvFile: jest.fn<Services['shareCsvFile']>(),
    calendar: new FakeCalendar(),
  };
}
