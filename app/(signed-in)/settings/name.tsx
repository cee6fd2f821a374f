export { ErrorFallback as ErrorBoundary } from '@/components';
export { ChangeNameScreen as default } from '@/features/settings/ChangeNameScreen';
