export { ErrorFallback as ErrorBoundary } from '@/components';
export { CreateGroupScreen as default } from '@/features/groups/CreateGroupScreen';
