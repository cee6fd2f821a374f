import { type ComponentType, createContext, useContext } from 'react';

import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './dateTimePicker';
import type { ShareText } from './shareText';

/** Settings and device capabilities whose implementations an entry point chooses. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  shareText: ShareText;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
