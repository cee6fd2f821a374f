export { ErrorFallback as ErrorBoundary } from '@/components';
export { PublicPageScreen as default } from '@/features/standings/PublicPageScreen';
