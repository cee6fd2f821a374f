import type { ReactNode } from 'react';

import { api, type PublicLinkResponse, useEnablePublicLinkMutation } from '@/api';
import { Button, ButtonRow, HeroCard, Text } from '@/components';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useShareText } from '@/hooks/useShareText';
import { useAppDispatch } from '@/store/hooks';
import { createStyles, spacing } from '@/theme';

interface PublicLinkCardProps {
  seriesId: number;
  link: PublicLinkResponse;
}

export function PublicLinkCard({ seriesId, link }: PublicLinkCardProps): ReactNode {
  const { seriesName, url } = link;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const shareText = useShareText();
  const openLink = useOpenLink();
  const showError = useErrorToast();
  const [enablePublicLink, { isLoading }] = useEnablePublicLinkMutation();

  async function enableLink(): Promise<void> {
    const { data, error } = await enablePublicLink({ seriesId });
    if (data) dispatch(api.util.updateQueryData('getPublicLink', { seriesId }, () => data));
    else showError(error);
  }

  return (
    <HeroCard overline={seriesName}>
      <Text role="heading" variant="title" color="onHero">
        {url ? 'The page is on' : 'The page is off'}
      </Text>
      <Text variant="bodySmall" color="onHero" selectable={url !== null} style={styles.description}>
        {url ??
          'Only members can see this series. Turn on its page to get a link that anyone can open.'}
      </Text>
      {url ? (
        <ButtonRow>
          <Button
            label="Share"
            icon="share-outline"
            variant="accent"
            onPress={() => shareText(`${seriesName}: courts and standings\n${url}`)}
          />
          <Button
            label="Open"
            icon="open-outline"
            variant="onHeroTranslucent"
            onPress={() => openLink(url)}
          />
        </ButtonRow>
      ) : (
        <Button
          label="Turn on the page"
          variant="accent"
          loading={isLoading}
          onPress={enableLink}
        />
      )}
    </HeroCard>
  );
}

const useStyles = createStyles(() => ({
  description: { marginBottom: spacing.sm },
}));
