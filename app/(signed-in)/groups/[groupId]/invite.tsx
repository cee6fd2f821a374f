export { ErrorFallback as ErrorBoundary } from '@/components';
export { InviteScreen as default } from '@/features/roster/InviteScreen';
