export { ErrorFallback as ErrorBoundary } from '@/components';
export { InviteLinkRedirect as default } from '@/features/navigation/InviteLinkRedirect';
