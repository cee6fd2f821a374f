export { ErrorFallback as ErrorBoundary } from '@/components';
export { ResetPasswordScreen as default } from '@/features/auth/ResetPasswordScreen';
