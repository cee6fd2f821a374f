import { expect, type Page } from '@playwright/test';

import { pressButton } from './actions';
import type { TestServer } from './server';

/** Reads the email of a person without the app, and follows its links in `page`. */
export class Mailbox {
  constructor(
    private readonly server: TestServer,
    private readonly page: Page,
    readonly address: string,
  ) {}

  /** Waits until `emailCount` subjects contain `subjectPart`, and shows the last such email. */
  async openEmail(subjectPart: string, emailCount = 1) {
    const listMatches = async () =>
      (await this.server.listEmails(this.address)).filter(({ subject }) =>
        subject.includes(subjectPart),
      );
    await expect.poll(listMatches, { intervals: [100] }).toHaveLength(emailCount);
    await this.page.setContent((await listMatches()).at(-1).html);
  }

  followLink(name: string) {
    return this.page.getByRole('link', { name }).click();
  }

  async acceptInvitation() {
    await this.openEmail('invited you');
    await this.followLink('Accept the invitation');
    await pressButton(this.page, 'Accept invitation');
    await expect(this.page.getByRole('heading')).toContainText('Welcome');
  }
}
