export { ErrorFallback as ErrorBoundary } from '@/components';
export { NextSeasonScreen as default } from '@/features/series/NextSeasonScreen';
