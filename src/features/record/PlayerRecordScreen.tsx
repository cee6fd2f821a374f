import type { ReactNode } from 'react';

import { useIdParam } from '@/hooks/useIdParam';
import { AppHeader } from '@/widgets/AppHeader';

import { RecordScreen } from './RecordScreen';

export function PlayerRecordScreen(): ReactNode {
  const memberId = useIdParam('memberId');
  return <RecordScreen memberId={memberId} header={<AppHeader title="Player profile" />} />;
}
