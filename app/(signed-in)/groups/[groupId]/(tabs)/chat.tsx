export { ErrorFallback as ErrorBoundary } from '@/components';
export { ChatScreen as default } from '@/features/chat/ChatScreen';
