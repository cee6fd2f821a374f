export { ErrorFallback as ErrorBoundary } from '@/components';
export { SettingsScreen as default } from '@/features/settings/SettingsScreen';
