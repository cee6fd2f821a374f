import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, FormScreen, Logo, ScreenHeader, Text } from '@/components';
import { createStyles, spacing } from '@/theme';
import { EmailAddress } from '@/widgets/EmailAddress';

const minHeightForLogo = 640;
/** The longest distance from the caret of a form's last field to the bottom of its button. */
const submitButtonClearance = 190;

interface AuthScreenProps {
  title: string;
  subtitle: string;
  /** An address that completes `subtitle`. */
  email?: string;
  header?: ReactNode;
  /** Links below the card. */
  links?: ReactNode;
  children: ReactNode;
}

/** The layout of the account forms: logo, heading, and one card with the fields. */
export function AuthScreen({
  title,
  subtitle,
  email,
  header = <ScreenHeader title="Upcourt" />,
  links,
  children,
}: AuthScreenProps): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <FormScreen header={header} caretClearance={submitButtonClearance}>
      <View style={styles.introduction}>
        {height / fontScale >= minHeightForLogo && <Logo size={56} />}
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <View style={styles.subtitle}>
          <Text color="onSurfaceVariant" align="center">
            {subtitle}
          </Text>
          {email ? <EmailAddress email={email} weight="semibold" centered /> : null}
        </View>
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
