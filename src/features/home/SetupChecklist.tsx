import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { GroupSetup } from '@/api';
import { HeroCard, ListCard, ListRow, Pill, ProgressBar, SectionHeader, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';

export function SetupChecklist({ setup }: { setup: GroupSetup }): ReactNode {
  const group = useGroup();
  const steps = [
    {
      title: 'Add a venue',
      subtitle: 'Where you play, and how many courts',
      icon: 'location-outline',
      path: 'venues/new',
      isDone: setup.hasVenue,
    },
    {
      title: 'Schedule a series',
      subtitle: 'Pick a format, a day and a time',
      icon: 'repeat',
      path: 'series/new',
      isDone: setup.hasSeries,
    },
    {
      title: 'Add your players',
      subtitle: `Paste a list, or share the code ${group.inviteCode}`,
      icon: 'people-outline',
      path: 'invite',
      isDone: setup.hasPlayers,
    },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <>
      {!setup.hasSeries && (
        <HeroCard overline="Welcome, captain">
          <Text variant="headline" color="onHero">
            Three steps to your first league night
          </Text>
          <ProgressBar label="Steps done" value={doneCount} max={steps.length} variant="onHero" />
          <Text variant="caption" color="onHero">
            {doneCount} of {steps.length} done
          </Text>
        </HeroCard>
      )}
      <SectionHeader title="Set up your league" icon="flag-outline" />
      <ListCard>
        {steps.map(({ path, isDone, title, subtitle, icon }) =>
          isDone ? (
            <ListRow
              key={path}
              title={title}
              icon={icon}
              iconTone="neutral"
              trailing={<Pill label="Done" tone="success" icon="checkmark" />}
            />
          ) : (
            <ListRow
              key={path}
              title={title}
              subtitle={subtitle}
              icon={icon}
              onPress={() => router.push(`/groups/${group.id}/${path}`)}
            />
          ),
        )}
      </ListCard>
    </>
  );
}
