import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import demo from '../../dev/accounts.json';

export const password = 'correct horse';

/** Calls the real API as one user, to arrange what a test does not exercise through the UI. */
export class ApiUser {
  memberId?: number;

  constructor(
    private readonly apiUrl: string,
    readonly session?: { token: string; user: { id: number; email: string; displayName: string } },
  ) {}

  async sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.session && { Authorization: `Bearer ${this.session.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  get = (path: string) => this.sendRequest('GET', path);
  post = (path: string, body?: unknown) => this.sendRequest('POST', path, body);
  put = (path: string, body?: unknown) => this.sendRequest('PUT', path, body);
  patch = (path: string, body?: unknown) => this.sendRequest('PATCH', path, body);
  delete = (path: string, body?: unknown) => this.sendRequest('DELETE', path, body);
}

export function generateEmail() {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

/** The dev server of one Playwright worker, with a database and a clock of its own. */
export class TestServer {
  readonly anonymous: ApiUser;

  constructor(readonly url: string) {
    this.anonymous = new ApiUser(url);
  }

  async listEmails(recipient: string) {
    return (await this.anonymous.get(`/dev/mail?${new URLSearchParams({ recipient })}`)).items;
  }

  /** Waits until `recipient` has `emailCount` emails, and returns the code in the last one. */
  async waitForCode(recipient: string, emailCount = 1): Promise<string> {
    await expect
      .poll(() => this.listEmails(recipient), { intervals: [100] })
      .toHaveLength(emailCount);
    return (await this.listEmails(recipient)).at(-1).text.match(/\d{6}/)[0];
  }

  async createUser(displayName: string, email = generateEmail()) {
    const session = await this.anonymous.post('/auth/signup', { email, password, displayName });
    const code = await this.waitForCode(email);
    const user = await new ApiUser(this.url, session).post('/auth/confirm', { code });
    return new ApiUser(this.url, { ...session, user });
  }

  /** Signs in to the demo data, which tests share and therefore must not change. */
  async signInDemoUser(role: 'captain' | 'player' | 'sub') {
    const { email } = demo.accounts.find((account) => account.role === role);
    return new ApiUser(
      this.url,
      await this.anonymous.post('/auth/login', { email, password: demo.password }),
    );
  }

  setClock(currentTime: Date) {
    return this.anonymous.post('/dev/clock', { currentTime });
  }

  runJobs() {
    return this.anonymous.post('/dev/jobs/run');
  }
}
