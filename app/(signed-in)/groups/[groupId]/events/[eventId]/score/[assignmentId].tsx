export { ErrorFallback as ErrorBoundary } from '@/components';
export { ResultEntryScreen as default } from '@/features/results/entry/ResultEntryScreen';
