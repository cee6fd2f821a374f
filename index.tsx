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

const services: Services = {
  httpClient: createHttpClient(getConfiguredApiUrl()),
  crashReporter: createCrashReporter(),
  DateTimePicker,
  MapView: getMapView(),
  pushClient: createPushClient(),
  shareText,
};

registerRootComponent(() => <App services={services} />);
