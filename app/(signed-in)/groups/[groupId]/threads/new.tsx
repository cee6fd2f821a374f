export { ErrorFallback as ErrorBoundary } from '@/components';
export { NewMessageScreen as default } from '@/features/chat/NewMessageScreen';
