export { ErrorFallback as ErrorBoundary } from '@/components';
export { RootLayout as default } from '@/features/navigation/RootLayout';
