import { registerRootComponent } from 'expo';

import { createHttpClient } from '@/api';
import { App } from '@/App';
import type { Services } from '@/services';
import { getConfiguredApiUrl } from '@/services/native/apiUrl';
import { createCrashReporter } from '@/services/native/crashReporter';
import { DateTimePicker } from '@/services/native/DateTimePicker';
import { getMapView } from '@/services/native/MapView';
import { createPushClient } from '@/services/native/pushClient';
import { shareText } from '@/services/native/shareText';
import { createSocketOpener } from '@/utils/textSocket';

const apiUrl = getConfiguredApiUrl();

const services: Services = {
  httpClient: createHttpClient(apiUrl),
  openSocket: createSocketOpener(apiUrl),
  crashReporter: createCrashReporter(),
  DateTimePicker,
  MapView: getMapView(),
  pushClient: createPushClient(),
  shareText,
};

registerRootComponent(() => <App services={services} />);
