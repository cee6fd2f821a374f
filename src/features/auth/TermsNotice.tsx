import type { ReactNode } from 'react';

import { Text } from '@/components';
import { type LegalPage, useOpenLegalPage } from '@/hooks/useOpenLegalPage';

function LegalLink({ page, label }: { page: LegalPage; label: string }): ReactNode {
  const openLegalPage = useOpenLegalPage();
  return (
    <Text
      role="link"
      variant="bodySmall"
      weight="medium"
      color="primary"
      style={{ textDecorationLine: 'underline' }}
      onPress={() => openLegalPage(page)}
    >
      {label}
    </Text>
  );
}

export function TermsNotice(): ReactNode {
  return (
    <Text variant="bodySmall" color="onSurfaceVariant">
      By creating an account, you agree to the <LegalLink page="terms" label="terms of use" /> and
      the <LegalLink page="privacy" label="privacy policy" />. Abuse and offensive content aren’t
      allowed.
    </Text>
  );
}
