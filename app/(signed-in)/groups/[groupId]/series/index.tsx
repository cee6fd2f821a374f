export { ErrorFallback as ErrorBoundary } from '@/components';
export { SeriesListScreen as default } from '@/features/series/SeriesListScreen';
