export { ErrorFallback as ErrorBoundary } from '@/components';
export { ManageGroupScreen as default } from '@/features/groups/ManageGroupScreen';
