export { ErrorFallback as ErrorBoundary } from '@/components';
export { EditVenueScreen as default } from '@/features/venues/EditVenueScreen';
