import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { type IconName, SectionHeader } from '@/components';
import { spacing } from '@/theme';

export function FormSection({
  title,
  icon,
  children,
}: PropsWithChildren<{ title: string; icon: IconName }>): ReactNode {
  return (
    <View style={{ gap: spacing.lg, marginTop: spacing.sm }}>
      <SectionHeader title={title} icon={icon} />
      {children}
    </View>
  );
}
