export { ErrorFallback as ErrorBoundary } from '@/components';
export { RosterScreen as default } from '@/features/roster/RosterScreen';
