export { ErrorFallback as ErrorBoundary } from '@/components';
export { GroupsScreen as default } from '@/features/groups/GroupsScreen';
