import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { createStyles, fontFamilies, gutter, radii, spacing } from '@/theme';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import { useAnnouncement } from '../accessibility/useAnnouncement';
import type { Action } from '../buttons/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { SheetHost } from '../sheets/SheetHost';

/** Keeps the toast above the tab bar and pinned footers. */
const bottomBarClearance = 96;

const toastKinds = {
  success: { icon: 'checkmark-circle', durationMs: 3000, playHaptic: playSuccessHaptic },
  error: { icon: 'alert-circle', durationMs: 6000, playHaptic: playErrorHaptic },
  info: { icon: 'information-circle', durationMs: 5000, playHaptic: undefined },
} as const;

interface ToastOptions {
  tone?: keyof typeof toastKinds;
  action?: Action;
}

interface ToastContent extends ToastOptions {
  id: number;
  message: string;
}

type ShowToast = (message: string, options?: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);
const HideToastContext = createContext<(() => void) | null>(null);

/** Returns a stable `showToast`. The `success` (default) and `error` tones play their haptic. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

/** Hides the current toast when `isOpen` becomes true, because it would cover a sheet's buttons. */
export function useToastDismissal(isOpen: boolean): void {
  const hideToast = use(HideToastContext);
  useEffect(() => {
    if (isOpen) hideToast?.();
  }, [isOpen, hideToast]);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, { tone = 'success', action } = {}) => {
    toastKinds[tone].playHaptic?.();
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, tone, action }));
  }, []);
  const hideToast = useCallback(() => setToast(null), []);

  return (
    <ToastContext value={showToast}>
      <HideToastContext value={hideToast}>
        {/* Sheets mount inside this host, so they can show toasts and never cover one. */}
        <SheetHost>{children}</SheetHost>
      </HideToastContext>
      {toast && <Toast key={toast.id} {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, tone = 'success', action }: ToastContent): ReactNode {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(true);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const { icon, durationMs } = toastKinds[tone];
  useAnnouncement(message);

  return (
    <Snackbar
      visible={isVisible}
      duration={action ? Snackbar.DURATION_MEDIUM : durationMs}
      onDismiss={() => setIsVisible(false)}
      action={action && { ...action, labelStyle: styles.actionLabel }}
      wrapperStyle={{ bottom: keyboardHeight + bottomBarClearance }}
      pointerEvents={action ? 'auto' : 'none'}
      style={styles.snackbar}
    >
      <View style={styles.content}>
        <Icon name={icon} color={tone === 'success' ? 'inversePrimary' : 'inverseOnSurface'} />
        <Text variant="bodySmall" weight="medium" color="inverseOnSurface" style={styles.message}>
          {message}
        </Text>
      </View>
    </Snackbar>
  );
}

const useStyles = createStyles(() => ({
  snackbar: { marginHorizontal: gutter, borderRadius: radii.card },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
  actionLabel: { fontFamily: fontFamilies.semibold },
}));
