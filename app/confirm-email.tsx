export { ErrorFallback as ErrorBoundary } from '@/components';
export { ConfirmEmailScreen as default } from '@/features/auth/ConfirmEmailScreen';
