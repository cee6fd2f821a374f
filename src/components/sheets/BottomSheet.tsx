import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Portal } from 'react-native-paper';

import { durationsMs } from '@/theme';

import { useToastDismissal } from '../feedback/Toast';
import { useSheetRegistration } from './SheetHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A modal sheet. It uses a portal because iOS cannot present a `Modal` while another is closing.
 * `children` mount under the nearest `SheetHost` and see only the contexts above that host.
 */
export function BottomSheet(props: SheetPanelProps): ReactNode {
  const { visible, onClose } = props;

  // The last visible props stay rendered during the exit animation, so a caller may clear the
  // sheet's data in the same update that hides it.
  const [renderedProps, setRenderedProps] = useState<SheetPanelProps | null>(null);
  if (visible && renderedProps !== props) setRenderedProps(props);

  useSheetRegistration(visible);
  useToastDismissal(visible);

  useEffect(() => {
    if (visible || !renderedProps) return;
    const timer = setTimeout(() => setRenderedProps(null), durationsMs.short);
    return () => clearTimeout(timer);
  }, [visible, renderedProps]);

  useEffect(() => {
    if (visible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [visible]);

  useEffect(() => {
    if (!visible || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [visible, onClose]);

  if (!renderedProps) return null;
  return (
    <Portal>
      <SheetPanel {...renderedProps} visible={visible} />
    </Portal>
  );
}
