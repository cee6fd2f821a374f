export { ErrorFallback as ErrorBoundary } from '@/components';
export { DeleteAccountScreen as default } from '@/features/settings/DeleteAccountScreen';
