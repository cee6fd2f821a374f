import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MemberSummary } from '@/api';
import { Avatar, IconButton, Row, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { spacing } from '@/theme';

const maxHeadlineLength = 20;

interface ProfileRowProps {
  member: MemberSummary;
  subtitle: string;
}

export function ProfileRow({ member, subtitle }: ProfileRowProps): ReactNode {
  const { myMemberId } = useGroup();
  return (
    <Row gap="md">
      <Avatar name={member.displayName} size={64} />
      <View style={{ flex: 1 }}>
        <Text
          role="heading"
          variant={member.displayName.length > maxHeadlineLength ? 'heading' : 'headline'}
        >
          {member.displayName}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      {member.id === myMemberId && (
        <View style={{ marginHorizontal: -spacing.md }}>
          <IconButton
            icon="settings-outline"
            label="Settings"
            color="onSurfaceVariant"
            onPress={() => router.push('/settings')}
          />
        </View>
      )}
    </Row>
  );
}
