import { openBrowserAsync } from 'expo-web-browser';

import { useMessages } from '@/contexts/LanguageContext';
import { showToast } from '@/stores/toastStore';

/** Returns a function that opens `url` in the in-app browser and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const messages = useMessages();
  return (url) => {
    openBrowserAsync(url).catch(() => showToast({ message: messages.common.linkFailed }));
  };
}
