import { type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Footer } from './Footer';
import { Screen, type ScreenProps } from './Screen';
import { ScreenContent } from './ScreenContent';

interface FormScreenProps extends ScreenProps {
  /** The height kept visible below the caret. The default fits the field and its error. */
  caretClearance?: number;
}

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({
  header,
  footer,
  caretClearance = 56,
  children,
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const heightAboveKeyboard = footer ? Math.max(0, footerHeight - insets.bottom) : 0;

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={heightAboveKeyboard + caretClearance}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <ScreenContent hasBottomInset={!footer} style={{ gap: spacing.lg }}>
          {children}
        </ScreenContent>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
