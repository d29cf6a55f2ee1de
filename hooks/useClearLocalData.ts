import { useQueryClient } from '@tanstack/react-query';

import { useMessages } from '@/contexts/LanguageContext';
import { playImpactHaptic } from '@/integrations/haptics';
import { clearLocalData } from '@/stores/localData';
import { showToast } from '@/stores/toastStore';

/** Returns a function that clears the stores and the cached replies, and reports the outcome. */
export function useClearLocalData(): () => Promise<void> {
  const queryClient = useQueryClient();
  const messages = useMessages().about.clearData;

  return async () => {
    try {
      await clearLocalData();
    } catch {
      showToast({ message: messages.failed });
      return;
    }
    queryClient.removeQueries({ type: 'inactive' });
    void queryClient.resetQueries();
    playImpactHaptic();
    showToast({ message: messages.succeeded });
  };
}
