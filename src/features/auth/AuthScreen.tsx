import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, FormScreen, Logo, ScreenHeader, Text } from '@/components';
import { createStyles, spacing } from '@/theme';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  header?: ReactNode;
  /** Links below the card. */
  links?: ReactNode;
  children: ReactNode;
}

/** The layout of the account forms: logo, heading, and one card with the fields. */
export function AuthScreen({
  title,
  subtitle,
  header = <ScreenHeader title="Upcourt" />,
  links,
  children,
}: AuthScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <FormScreen header={header}>
      <View style={styles.introduction}>
        <Logo size={56} showName={false} />
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
      <Card style={styles.card}>{children}</Card>
      <View>{links}</View>
    </FormScreen>
  );
}

const useStyles = createStyles(() => ({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  subtitle: { alignSelf: 'stretch' },
  card: { gap: spacing.lg },
}));
