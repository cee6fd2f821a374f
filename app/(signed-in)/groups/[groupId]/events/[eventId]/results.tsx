export { ErrorFallback as ErrorBoundary } from '@/components';
export { EventResultsScreen as default } from '@/features/results/approval/EventResultsScreen';
