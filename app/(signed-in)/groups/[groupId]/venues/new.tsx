export { ErrorFallback as ErrorBoundary } from '@/components';
export { CreateVenueScreen as default } from '@/features/venues/CreateVenueScreen';
