export { ErrorFallback as ErrorBoundary } from '@/components';
export { NotFoundScreen as default } from '@/features/navigation/NotFoundScreen';
