import { useEffect } from 'react';

import { useMessages } from '@/contexts/LanguageContext';
import { hasUnreadStore } from '@/stores/localData';
import { writeFailureStore } from '@/stores/persistence/deviceStorage';
import { showToast } from '@/stores/toastStore';

/** Tells the user when the device's data could not be read, and each time a write fails. */
export function useStorageFailureToasts(): void {
  const { common } = useMessages();

  useEffect(() => {
    if (hasUnreadStore()) showToast({ message: common.storageReadFailed });
    return writeFailureStore.subscribe(() => showToast({ message: common.storageWriteFailed }));
  }, [common]);
}
