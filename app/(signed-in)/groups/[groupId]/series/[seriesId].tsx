export { ErrorFallback as ErrorBoundary } from '@/components';
export { EditSeriesScreen as default } from '@/features/series/EditSeriesScreen';
