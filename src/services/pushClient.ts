/** `requestable`: the system can still show its prompt. `blocked`: only its settings can allow. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

/** A tap on a push, or on one of its In and Out buttons. */
export interface PushResponse {
  data: unknown;
  answer: 'in' | 'out' | null;
}

type RemoveListener = () => void;

export interface PushClient {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Resolves to null on a device that cannot receive pushes. */
  getToken: () => Promise<PushToken | null>;
  addTokenChangeListener: (listener: () => void) => RemoveListener;
  /** `listener` also receives the response that launched the app. */
  addResponseListener: (listener: (response: PushResponse) => void) => RemoveListener;
  /** Removes the delivered pushes, and any response that has not been handled. */
  clearPushes: () => Promise<void>;
}
