export { ErrorFallback as ErrorBoundary } from '@/components';
export { ResultApprovalScreen as default } from '@/features/results/approval/ResultApprovalScreen';
