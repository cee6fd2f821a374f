export { ErrorFallback as ErrorBoundary } from '@/components';
export { GroupLayout as default } from '@/features/navigation/GroupLayout';

// A link to any screen of the group keeps the tabs below it in the history.
export const unstable_settings = { anchor: '(tabs)' };
