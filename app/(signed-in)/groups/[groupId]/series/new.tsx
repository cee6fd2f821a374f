export { ErrorFallback as ErrorBoundary } from '@/components';
export { CreateSeriesScreen as default } from '@/features/series/CreateSeriesScreen';
