import type { ReactNode } from 'react';

import type { ImportPreviewItem } from '@/api';
import { CheckboxRow, ListRow } from '@/components';

import { isImportable } from './previewRows';

interface PreviewItemRowProps {
  item: ImportPreviewItem;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function PreviewItemRow({ item, isSelected, onChange }: PreviewItemRowProps): ReactNode {
  const [title = '', subtitle] = [item.displayName, item.email, item.note].filter(
    (text) => text !== null,
  );
  if (isImportable(item))
    return <CheckboxRow title={title} subtitle={subtitle} value={isSelected} onChange={onChange} />;

  const isUnreadable = item.status === 'unreadable';
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={isUnreadable ? 'alert-circle-outline' : 'checkmark-done'}
      iconTone={isUnreadable ? 'warning' : 'neutral'}
    />
  );
}
