export { ErrorFallback as ErrorBoundary } from '@/components';
export { VenuesScreen as default } from '@/features/venues/VenuesScreen';
