import { nanoid } from '@reduxjs/toolkit';

import type { PushClient, PushPermission, PushResponse, PushToken } from '@/services/pushClient';

/** Simulates the system's permission prompt, token and taps. */
export class FakePushClient implements PushClient {
  /** What the user chooses in the system prompt. */
  promptResult: PushPermission = 'granted';
  private token: PushToken | null = { platform: 'ios', token: `fake-${nanoid()}` };
  private tokenListener: (() => void) | null = null;
  private responseListener: ((response: PushResponse) => void) | null = null;
  private launchResponse: PushResponse | null = null;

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
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    return () => (this.responseListener = null);
  }

  async clearPushes(): Promise<void> {
    this.launchResponse = null;
  }

  changeToken(token: PushToken | null): void {
    this.token = token;
    this.tokenListener?.();
  }

  /** Before the app listens, `response` counts as the one that launched it. */
  emitResponse(response: PushResponse): void {
    if (this.responseListener) this.responseListener(response);
    else this.launchResponse = response;
  }
}
