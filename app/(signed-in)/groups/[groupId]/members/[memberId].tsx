export { ErrorFallback as ErrorBoundary } from '@/components';
export { PlayerRecordScreen as default } from '@/features/record/PlayerRecordScreen';
