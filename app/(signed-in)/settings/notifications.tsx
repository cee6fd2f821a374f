export { ErrorFallback as ErrorBoundary } from '@/components';
export { NotificationSettingsScreen as default } from '@/features/notifications/NotificationSettingsScreen';
