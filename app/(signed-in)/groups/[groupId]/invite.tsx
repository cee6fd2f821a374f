export { ErrorFallback as ErrorBoundary } from '@/components';
export { AddPlayersScreen as default } from '@/features/addPlayers/AddPlayersScreen';
