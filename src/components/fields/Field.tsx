import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Row';

export interface FieldProps {
  label: string;
  /** Shown below the control while there is no error. */
  helperText?: string;
  error?: string;
}

/** Puts a label above a control and its error or helper text below. */
export function Field({
  label,
  helperText,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {/* The control carries the same text as its accessible name. */}
      <Text aria-hidden variant="bodySmall" weight="semibold">
        {label}
      </Text>
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap="xs">
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="caption" weight="medium" color="error" style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : null}
      {helperText && !error ? (
        <Text variant="caption" color="onSurfaceVariant">
          {helperText}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: 6 },
  error: { flex: 1 },
}));
