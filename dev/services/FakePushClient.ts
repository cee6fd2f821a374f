import { nanoid } from '@reduxjs/toolkit';

import type { PushClient, PushPermission, PushResponse, PushToken } from '@/services/pushClient';

/** Simulates the system's permission prompt, token and taps. */
export class FakePushClient implements PushClient {
  /** What the user chooses in the system prompt. */
  promptResult: PushPermission = 'granted';
  private token: PushToken | null = { platform: 'ios', token: `fake-${nanoid()}` };
  private tokenListener: (() => void) | null = null;
  private responseListener: ((response: PushResponse) => void) | null = null;

  constructor(public permission: PushPermission = 'requestable') {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    this.permission = this.promptResult;
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    console.info('[pushClient] openSystemSettings');
  }

  async getToken(): Promise<PushToken | null> {
    return this.token;
  }

  addTokenChangeListener(listener: () => void): () => void {
    this.tokenListener = listener;
    return () => (this.tokenListener = null);
  }

  addResponseListener(listener: (response: PushResponse) => void): () => void {
    this.responseListener = listener;
    return () => (this.responseListener = null);
  }

  async clearPushes(): Promise<void> {
    // Nothing is ever delivered to this client.
  }

  changeToken(token: PushToken | null): void {
    this.token = token;
    this.tokenListener?.();
  }

  emitResponse(response: PushResponse): void {
    this.responseListener?.(response);
  }
}
