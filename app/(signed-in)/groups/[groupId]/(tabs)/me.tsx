export { ErrorFallback as ErrorBoundary } from '@/components';
export { MeScreen as default } from '@/features/record/MeScreen';
