import { useEffect } from 'react';

import { useMessages } from '@/contexts/LanguageContext';
import { writeFailureStore } from '@/stores/persistence/deviceStorage';
import { showToast } from '@/stores/toastStore';

/** Tells the user each time a change could not be stored on the device. */
export function useWriteFailureToast(): void {
  const message = useMessages().common.storageWriteFailed;

  useEffect(() => writeFailureStore.subscribe(() => showToast({ message })), [message]);
}
