import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { z } from 'zod';

import { createPushClient } from '@/services/native/pushClient';
import type { PushClient } from '@/services/pushClient';

import { FakePushClient } from './FakePushClient';

const permissionSchema = z.enum(['granted', 'requestable', 'blocked']).catch('granted');

/** In a browser, `?pushPermission=requestable` or `=blocked` simulates that permission. */
export function createDevPushClient(): PushClient {
  if (Platform.OS === 'web') {
    const permission = new URLSearchParams(window.location.search).get('pushPermission');
    return new FakePushClient(permissionSchema.parse(permission));
  }
  // Expo Go cannot receive this app's pushes.
  return isRunningInExpoGo() ? new FakePushClient() : createPushClient();
}
