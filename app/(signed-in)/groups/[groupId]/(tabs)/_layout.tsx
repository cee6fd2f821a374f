export { ErrorFallback as ErrorBoundary } from '@/components';
export { TabsLayout as default } from '@/features/navigation/TabsLayout';
