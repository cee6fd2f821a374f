import { registerRootComponent } from 'expo';

import { createHttpClient } from '@/api';
import { App } from '@/App';
import { SystemDateTimePicker } from '@/components/fields/SystemDateTimePicker';
import type { Services } from '@/services';
import { getConfiguredApiUrl } from '@/services/native/apiUrl';
import { deviceCalendar } from '@/services/native/calendar';
import { createCrashReporter } from '@/services/native/crashReporter';
import { focusScreenReader } from '@/services/native/focusScreenReader';
import { getMapView } from '@/services/native/MapView';
import { pickFile } from '@/services/native/pickFile';
import { createPushClient } from '@/services/native/pushClient';
import { shareCsvFile } from '@/services/native/shareCsvFile';
import { shareText } from '@/services/native/shareText';
import { createSocketOpener } from '@/utils/textSocket';

const apiUrl = getConfiguredApiUrl();

const services: Services = {
  httpClient: createHttpClient(apiUrl),
  openSocket: createSocketOpener(apiUrl),
  crashReporter: createCrashReporter(),
  DateTimePicker: SystemDateTimePicker,
  focusScreenReader,
  MapView: getMapView(),
  pickFile,
  pushClient: createPushClient(),
  shareText,
  shareCsvFile,
  calendar: deviceCalendar,
};

registerRootComponent(() => <App services={services} />);
