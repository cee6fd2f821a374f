export { ErrorFallback as ErrorBoundary } from '@/components';
export { ThreadScreen as default } from '@/features/chat/ThreadScreen';
