export { ErrorFallback as ErrorBoundary } from '@/components';
export { NotificationsScreen as default } from '@/features/notifications/NotificationsScreen';
