import { type ReactNode, useState } from 'react';

import { useGetPublicLinkQuery, useRevokePublicLinkMutation } from '@/api';
import { ListCard, ListRow, ListSkeleton, ScrollScreen, Skeleton } from '@/components';
import { useIdParam } from '@/hooks/useIdParam';
import { radii } from '@/theme';
import { AppHeader } from '@/widgets/AppHeader';
import { ConfirmRequestSheet } from '@/widgets/ConfirmRequestSheet';
import { QueryScreen } from '@/widgets/QueryScreen';

import { PublicLinkCard } from './PublicLinkCard';

const header = <AppHeader title="Public page" />;

const skeleton = (
  <>
    <Skeleton height={180} radius={radii.hero} />
    <ListSkeleton rowCount={3} />
  </>
);

function RevokeLinkRow({ seriesId }: { seriesId: number }): ReactNode {
  const [revokePublicLink] = useRevokePublicLinkMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function revokeLink(): Promise<void> {
    await revokePublicLink({ seriesId }).unwrap();
  }

  return (
    <>
      <ListCard>
        <ListRow
          aria-label="Turn off the page"
          icon="close-circle-outline"
          title="Turn off the page"
          destructive
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmRequestSheet
        visible={isConfirming}
        title="Turn off the page?"
        message="The link stops working for everyone. If you turn the page on again, it gets a new link."
        confirmLabel="Turn off"
        destructive
        onConfirm={revokeLink}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function PublicPageScreen(): ReactNode {
  const seriesId = useIdParam('seriesId');
  const query = useGetPublicLinkQuery({ seriesId });
  return (
    <QueryScreen query={query} header={header} skeleton={skeleton}>
      {(link) => (
        <ScrollScreen header={header} onRefresh={query.refetch}>
          <PublicLinkCard seriesId={seriesId} link={link} />
          <ListCard>
            <ListRow
              icon="print-outline"
              title="Courts and standings"
              subtitle="Always up to date, and ready to print for the noticeboard"
            />
            <ListRow
              icon="person-outline"
              title="First names and initials"
              subtitle="No surnames, email addresses or messages"
            />
            <ListRow
              icon="eye-off-outline"
              title="Only with the link"
              subtitle="Read-only, and closed to search engines"
            />
          </ListCard>
          {link.url !== null && <RevokeLinkRow seriesId={seriesId} />}
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
