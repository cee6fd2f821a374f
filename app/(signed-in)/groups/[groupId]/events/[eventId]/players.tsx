export { ErrorFallback as ErrorBoundary } from '@/components';
export { AttendeesScreen as default } from '@/features/event/AttendeesScreen';
