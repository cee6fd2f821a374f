import type { ReactNode } from 'react';

import type { AccountDeletionPreview } from '@/api';
import { ListCard, ListRow, SectionLabel } from '@/components';

export function DeletionEffects({ groupsToDelete }: AccountDeletionPreview): ReactNode {
  return (
    <>
      {groupsToDelete.length > 0 && (
        <>
          <SectionLabel>Groups that will be deleted</SectionLabel>
          <ListCard>
            {groupsToDelete.map((group) => (
              <ListRow
                key={group.id}
                icon="trash-outline"
                iconTone="error"
                title={group.name}
                subtitle="You’re its last member with an account. Its schedule, results and chat go too."
              />
            ))}
          </ListCard>
        </>
      )}
      <SectionLabel>What happens</SectionLabel>
      <ListCard>
        <ListRow
          icon="person-remove-outline"
          iconTone="neutral"
          title="Your profile is erased"
          subtitle="Your name, email and answers go for good."
        />
        <ListRow
          icon="people-outline"
          iconTone="neutral"
          title="You leave every group"
          subtitle="Where you’re the only captain, the longest-standing member takes over."
        />
        <ListRow
          icon="podium-outline"
          iconTone="neutral"
          title="Your results stay"
          subtitle="You appear as “Former member”, so nobody else’s record changes."
        />
      </ListCard>
    </>
  );
}
