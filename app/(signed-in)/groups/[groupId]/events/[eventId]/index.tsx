export { ErrorFallback as ErrorBoundary } from '@/components';
export { EventScreen as default } from '@/features/event/EventScreen';
