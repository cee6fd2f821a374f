import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cardPadding, createStyles, radii, spacing } from '@/theme';

import { ListCard } from '../cards/ListCard';
import { Row } from '../layout/Row';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({ rowCount = 5 }: ListSkeletonProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={40} height={40} radius={radii.control} />
            <View style={styles.text}>
              <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
              <Skeleton width="35%" height={10} />
            </View>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { paddingHorizontal: cardPadding, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.sm },
}));
