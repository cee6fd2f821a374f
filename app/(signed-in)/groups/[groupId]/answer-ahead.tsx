export { ErrorFallback as ErrorBoundary } from '@/components';
export { AdvanceRsvpScreen as default } from '@/features/schedule/AdvanceRsvpScreen';
