export { ErrorFallback as ErrorBoundary } from '@/components';
export { StackLayout as default } from '@/features/navigation/StackLayout';
