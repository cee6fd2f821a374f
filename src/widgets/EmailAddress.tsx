import type { ReactNode } from 'react';

import { Row, Text, type TextProps } from '@/components';

interface EmailAddressProps extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  email: string;
  centered?: boolean;
}

/** Shows `email` on one line, or on two that break before the at sign. */
export function EmailAddress({ email, centered, ...textProps }: EmailAddressProps): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={email}
      justify={centered ? 'center' : undefined}
      wrap
      style={{ gap: 0 }}
    >
      {email.split(/(?=@)/).map((part) => (
        <Text key={part} {...textProps} numberOfLines={1} ellipsizeMode="middle">
          {part}
        </Text>
      ))}
    </Row>
  );
}
