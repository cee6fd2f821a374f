import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { UserResponse } from '@/api';
import { Avatar, HeroCard, Row, Text } from '@/components';
import { createStyles } from '@/theme';

export function ProfileCard({ user }: { user: UserResponse }): ReactNode {
  const styles = useStyles();
  return (
    <HeroCard>
      <Row gap="md">
        <Avatar id={user.id} name={user.displayName} size={56} />
        <View style={styles.text}>
          <Text variant="heading" color="onHero">
            {user.displayName}
          </Text>
          <Text variant="bodySmall" color="onHero">
            {user.email}
          </Text>
        </View>
      </Row>
    </HeroCard>
  );
}

const useStyles = createStyles(() => ({
  text: { flex: 1 },
}));
