export { ErrorFallback as ErrorBoundary } from '@/components';
export { ChangePasswordScreen as default } from '@/features/settings/ChangePasswordScreen';
