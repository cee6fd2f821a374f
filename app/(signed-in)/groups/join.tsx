export { ErrorFallback as ErrorBoundary } from '@/components';
export { JoinGroupScreen as default } from '@/features/groups/JoinGroupScreen';
