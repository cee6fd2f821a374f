import type { AxiosInstance } from 'axios';
import { type ComponentType, createContext, use } from 'react';

import type { OpenSocket } from '@/utils/textSocket';

import type { DeviceCalendar } from './calendar';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FocusScreenReader } from './focusScreenReader';
import type { MapViewProps } from './map';
import type { PickFile } from './pickFile';
import type { PushClient } from './pushClient';
import type { ShareCsvFile } from './shareCsvFile';
import type { ShareText } from './shareText';

/** The server connection and the device capabilities, whose implementations an entry point chooses. */
export interface Services {
  httpClient: AxiosInstance;
  openSocket: OpenSocket;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  focusScreenReader: FocusScreenReader;
  /** Null when this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  pickFile: PickFile;
  pushClient: PushClient;
  shareText: ShareText;
  shareCsvFile: ShareCsvFile;
  calendar: DeviceCalendar;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
