import type { ReactNode } from 'react';

import { Banner, ListCard, SwitchRow } from '@/components';

interface SeedingOptionProps {
  seedSeriesName: string;
  /** False when the assignment rule ignores the order of the players. */
  isAvailable: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SeedingOption({
  seedSeriesName,
  isAvailable,
  ...switchProps
}: SeedingOptionProps): ReactNode {
  if (!isAvailable) {
    return (
      <Banner
        message={`To seed the courts from the final standings of ${seedSeriesName}, choose the Ranking rule under Courts.`}
      />
    );
  }
  return (
    <ListCard>
      <SwitchRow
        {...switchProps}
        title="Seed from last season"
        subtitle={`The final standings of ${seedSeriesName} decide the courts in week 1. New players start at the bottom.`}
      />
    </ListCard>
  );
}
