import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { UserResponse } from '@/api';
import { Avatar, HeroCard, Row, Text } from '@/components';
import { createStyles } from '@/theme';
import { EmailAddress } from '@/widgets/EmailAddress';

export function ProfileCard({ user }: { user: UserResponse }): ReactNode {
  const styles = useStyles();
  return (
    <HeroCard>
      <Row gap="md">
        <Avatar name={user.displayName} size={56} />
        <View style={styles.text}>
          <Text variant="heading" color="onHero">
            {user.displayName}
          </Text>
          <EmailAddress email={user.email} variant="bodySmall" color="onHero" />
        </View>
      </Row>
    </HeroCard>
  );
}

const useStyles = createStyles(() => ({
  text: { flex: 1 },
}));
