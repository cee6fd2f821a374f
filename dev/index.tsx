// Fast Refresh in the browser requires this import to come first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createHttpClient } from '@/api';
import { App } from '@/App';
import { SystemDateTimePicker } from '@/components/fields/SystemDateTimePicker';
import type { Services } from '@/services';
import { focusScreenReader } from '@/services/native/focusScreenReader';
import { pickFile } from '@/services/native/pickFile';
import { shareCsvFile } from '@/services/native/shareCsvFile';
import { shareText } from '@/services/native/shareText';
import { createSocketOpener } from '@/utils/textSocket';

import { getDevApiUrl } from './services/apiUrl';
import { BrowserDateTimePicker } from './services/BrowserDateTimePicker';
import { BrowserMapView } from './services/BrowserMapView';
import { createDevCalendar } from './services/calendar';
import { consoleCrashReporter } from './services/consoleCrashReporter';
import { DeviceMapView } from './services/DeviceMapView';
import { downloadCsvFile } from './services/downloadCsvFile';
import { logSharedText } from './services/logSharedText';
import { pickBrowserFile } from './services/pickBrowserFile';
import { createDevPushClient } from './services/pushClient';

const isBrowser = Platform.OS === 'web';

const apiUrl = getDevApiUrl();

const services: Services = {
  httpClient: createHttpClient(apiUrl),
  openSocket: createSocketOpener(apiUrl),
  crashReporter: consoleCrashReporter,
  DateTimePicker: isBrowser ? BrowserDateTimePicker : SystemDateTimePicker,
  focusScreenReader: isBrowser ? (view) => view.focus() : focusScreenReader,
  MapView: isBrowser ? BrowserMapView : DeviceMapView,
  pickFile: isBrowser ? pickBrowserFile : pickFile,
  pushClient: createDevPushClient(),
  shareText: isBrowser ? logSharedText : shareText,
  shareCsvFile: isBrowser ? downloadCsvFile : shareCsvFile,
  calendar: createDevCalendar(),
};

registerRootComponent(() => <App services={services} />);
