export { ErrorFallback as ErrorBoundary } from '@/components';
export { SignUpScreen as default } from '@/features/auth/SignUpScreen';
