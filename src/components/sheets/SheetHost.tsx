import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Mounts the sheets of `children` above them, and hides `children` from screen readers while one is
 * open. A sheet's `aria-modal` cannot: Android ignores it, and iOS applies it only to siblings.
 */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;

  return (
    <SheetCountContext value={setOpenSheetCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={{ flex: 1 }}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetCountContext>
  );
}

/** Registers a sheet with the nearest `SheetHost` while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = use(SheetCountContext);
  if (!setOpenSheetCount) throw new Error('useSheetRegistration requires a SheetHost ancestor');

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}
