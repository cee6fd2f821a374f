import type { SessionResponse, UserResponse } from '@/api';

import { buildUser } from './builders/accounts';
import { buildGroupList } from './builders/groups';
import { FakeServer, HttpError } from './FakeServer';

export const fixedCode = '123456';
export const existingPassword = 'correct horse';

interface Account {
  user: UserResponse;
  password: unknown;
}

/** The token has the format that `createTestStore` signs in with. */
function buildSession({ user }: Account): SessionResponse {
  return { token: `token-${user.id}`, user };
}

function updateUser(account: Account, changes: Partial<UserResponse>): UserResponse {
  account.user = { ...account.user, ...changes };
  return account.user;
}

/** Returns a server with an in-memory user table, which starts with the user of `buildUser`. */
export function createAuthServer(): FakeServer {
  const accounts: Account[] = [{ user: buildUser(), password: existingPassword }];
  const wrongCodeError = new HttpError(422, {
    fields: { code: 'That code is wrong or has expired.' },
  });

  function findAccount(email: unknown): Account | undefined {
    return accounts.find(({ user }) => user.email === email);
  }

  function authenticateToken(token: string | undefined): Account {
    const account = accounts.find((candidate) => buildSession(candidate).token === token);
    if (!account) throw new HttpError(401);
    return account;
  }

  return new FakeServer()
    .setReply('GET /groups', buildGroupList([]))
    .setReply('POST /auth/resend', null)
    .setReply('POST /auth/forgot-password', null)
    .setReply('POST /auth/logout', null)
    .setHandler('GET /me', ({ token }) => authenticateToken(token).user)
    .setHandler('PATCH /me', ({ token, body }) => updateUser(authenticateToken(token), body))
    .setHandler('PUT /auth/email', ({ token, body }) => updateUser(authenticateToken(token), body))
    .setHandler('POST /auth/signup', ({ body: { password, ...profile } }) => {
      const user = buildUser({ ...profile, id: accounts.length + 1, emailVerified: false });
      const account = { user, password };
      accounts.push(account);
      return buildSession(account);
    })
    .setHandler('POST /auth/confirm', ({ token, body }) => {
      if (body.code !== fixedCode) throw wrongCodeError;
      return updateUser(authenticateToken(token), { emailVerified: true });
    })
    .setHandler('POST /auth/login', ({ body }) => {
      const account = findAccount(body.email);
      if (account && account.password === body.password) return buildSession(account);
      throw new HttpError(422, { message: 'That email or password is wrong.' });
    })
    .setHandler('POST /auth/reset-password', ({ body }) => {
      const account = findAccount(body.email);
      if (!account || body.code !== fixedCode) throw wrongCodeError;
      account.password = body.password;
      return buildSession(account);
    });
}
