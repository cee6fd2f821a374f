import type { CrashReporter } from '@/services/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.error('[crashReporter]', error),
  setUserId: (userId) => console.info('[crashReporter] userId:', userId),
};
