export { ErrorFallback as ErrorBoundary } from '@/components';
export { EditGroupScreen as default } from '@/features/groups/EditGroupScreen';
