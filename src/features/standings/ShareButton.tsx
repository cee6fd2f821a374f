import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { StandingResponse, StandingsSeries } from '@/api';
import { BottomSheet, IconButton, ListCard, ListRow, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useShareText } from '@/hooks/useShareText';

import { ExportRow } from './ExportRow';
import { formatStandingsShareText } from './standingsShareText';

interface ShareButtonProps {
  series: StandingsSeries;
  /** Undefined until the table of `series` has loaded. */
  standings: StandingResponse[] | undefined;
}

export function ShareButton({ series, standings }: ShareButtonProps): ReactNode {
  const group = useGroup();
  const shareText = useShareText();
  const [isOpen, setIsOpen] = useState(false);
  const hasResults = series.latestWeekNumber !== null;

  function shareStandings(): void {
    setIsOpen(false);
    shareText(formatStandingsShareText(series, standings ?? []));
  }

  function openPublicPageScreen(): void {
    setIsOpen(false);
    router.push(`/groups/${group.id}/public-page/${series.id}`);
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share and export"
        color="primary"
        disabled={!standings}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title="Share and export" onClose={() => setIsOpen(false)}>
        {!hasResults && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            You can share and export the table once the first result is approved.
          </Text>
        )}
        <ListCard>
          <ListRow
            icon="chatbubble-outline"
            title="Share standings"
            subtitle="As text, for a chat or an email"
            showChevron={false}
            disabled={!hasResults}
            onPress={shareStandings}
          />
          <ExportRow
            icon="podium-outline"
            title="Export standings"
            subtitle="A CSV file for your spreadsheet"
            endpointName="exportStandings"
            seriesId={series.id}
            disabled={!hasResults}
          />
          <ExportRow
            icon="document-text-outline"
            title="Export results"
            subtitle="Every approved score, as a CSV file"
            endpointName="exportResults"
            seriesId={series.id}
            disabled={!hasResults}
          />
          {group.myRole === 'captain' && (
            <ListRow
              icon="globe-outline"
              title="Public page"
              subtitle="A link for people without the app"
              onPress={openPublicPageScreen}
            />
          )}
        </ListCard>
      </BottomSheet>
    </>
  );
}
