import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme';

import { Card } from '../cards/Card';
import { Skeleton } from './Skeleton';

interface CardSkeletonProps {
  /** Height of a block below the two text lines, such as a court diagram. */
  bodyHeight?: number;
}

export function CardSkeleton({ bodyHeight = 0 }: CardSkeletonProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Card>
        <Skeleton width="55%" height={18} />
        <Skeleton width="35%" height={12} />
        {bodyHeight > 0 && <Skeleton height={bodyHeight} radius={radii.control} />}
      </Card>
    </View>
  );
}
