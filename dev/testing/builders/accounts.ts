import type { UserResponse } from '@/api';

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 1,
    email: 'ana@example.com',
    displayName: 'Ana Ruiz',
    emailVerified: true,
    ...overrides,
  };
}
