export { ErrorFallback as ErrorBoundary } from '@/components';
export { WelcomeScreen as default } from '@/features/auth/WelcomeScreen';
