import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../crashReporter';

/** Reports to Crashlytics. A build without Firebase configuration files drops every report. */
export function createCrashReporter(): CrashReporter {
  // Creating the instance also installs the handler for uncaught JavaScript errors.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    recordError: (error) => {
      if (crashlytics) recordError(crashlytics, error);
    },
    setUserId: (userId) => {
      if (crashlytics) void setUserId(crashlytics, userId ?? '');
    },
  };
}
