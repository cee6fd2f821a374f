export { ErrorFallback as ErrorBoundary } from '@/components';
export { StandingsScreen as default } from '@/features/standings/StandingsScreen';
