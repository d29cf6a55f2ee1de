import { setStringAsync } from 'expo-clipboard';

import { useMessages } from '@/contexts/LanguageContext';
import { playSuccessHaptic } from '@/integrations/haptics';
import { showToast } from '@/stores/toastStore';

/** Returns a function that copies `text` to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { detail } = useMessages();
  return async (text) => {
    const wasCopied = await setStringAsync(text).catch(() => false);
    if (wasCopied) playSuccessHaptic();
    showToast({ message: wasCopied ? detail.copied(text) : detail.copyFailed });
  };
}
