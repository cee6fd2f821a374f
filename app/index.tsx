export { ErrorFallback as ErrorBoundary } from '@/components';
export { StartRedirect as default } from '@/features/navigation/StartRedirect';
