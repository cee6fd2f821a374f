export { ErrorFallback as ErrorBoundary } from '@/components';
export { ChangeEventScreen as default } from '@/features/series/ChangeEventScreen';
