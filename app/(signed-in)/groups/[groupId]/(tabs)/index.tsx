export { ErrorFallback as ErrorBoundary } from '@/components';
export { HomeScreen as default } from '@/features/home/HomeScreen';
