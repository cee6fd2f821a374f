export { ErrorFallback as ErrorBoundary } from '@/components';
export { CourtAssignmentScreen as default } from '@/features/courts/CourtAssignmentScreen';
