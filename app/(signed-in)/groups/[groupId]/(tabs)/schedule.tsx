export { ErrorFallback as ErrorBoundary } from '@/components';
export { ScheduleScreen as default } from '@/features/schedule/ScheduleScreen';
