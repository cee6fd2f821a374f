export { ErrorFallback as ErrorBoundary } from '@/components';
export { SignInScreen as default } from '@/features/auth/SignInScreen';
