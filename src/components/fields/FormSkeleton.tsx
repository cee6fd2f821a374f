import type { ReactNode } from 'react';
import { View } from 'react-native';

import { minTouchTarget, radii, spacing } from '@/theme';

import { Skeleton } from '../feedback/Skeleton';

/** The placeholder of a form: `fieldCount` labels, each above a control. */
export function FormSkeleton({ fieldCount }: { fieldCount: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ gap: spacing.xl }}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} style={{ gap: spacing.sm }}>
          <Skeleton width="35%" />
          <Skeleton height={minTouchTarget} radius={radii.control} />
        </View>
      ))}
    </View>
  );
}
