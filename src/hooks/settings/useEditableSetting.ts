import { useState } from 'react';

import { useAppStores } from '@/hooks/useAppStores';
import { useSetting } from '@/hooks/useSetting';
import type { Settings } from '@/logic/types';

/**
 * Returns the new value while its write is pending, so that a slider follows the finger and quick taps on a
 * stepper add up. After a failed write it returns the stored value again.
 */
export function useEditableSetting<Name extends keyof Settings>(
  name: Name,
): [value: Settings[Name], changeValue: (value: Settings[Name]) => Promise<void>] {
  const { settings } = useAppStores();
  const storedValue = useSetting(name);
  const [pendingEdit, setPendingEdit] = useState<{ value: Settings[Name] }>();

  async function changeValue(value: Settings[Name]): Promise<void> {
    const edit = { value };
    setPendingEdit(edit);
    await settings.updateSettings({ [name]: value });
    setPendingEdit((latestEdit) => (latestEdit === edit ? undefined : latestEdit));
  }

  return [pendingEdit ? pendingEdit.value : storedValue, changeValue];
}
