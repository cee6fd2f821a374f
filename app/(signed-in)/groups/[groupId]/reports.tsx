export { ErrorFallback as ErrorBoundary } from '@/components';
export { ReportsScreen as default } from '@/features/moderation/ReportsScreen';
