import { useState } from 'react';

import { useErrorToast } from './useErrorToast';

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Returns the props of a switch that changes at once, and reverts if `saveValue` rejects. */
export function useOptimisticSwitch(
  savedValue: boolean,
  saveValue: (value: boolean) => Promise<void>,
): SwitchProps {
  const showError = useErrorToast();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function handleChange(value: boolean): Promise<void> {
    // Two requests in flight could reach the server in either order.
    if (pendingValue !== null) return;
    setPendingValue(value);
    await saveValue(value).catch(showError);
    setPendingValue(null);
  }

  return { value: pendingValue ?? savedValue, onChange: handleChange };
}
