export { ErrorFallback as ErrorBoundary } from '@/components';
export { BlockedUsersScreen as default } from '@/features/moderation/BlockedUsersScreen';
