import { router } from 'expo-router';

import { useMessages } from '@/contexts/LanguageContext';
import { playImpactHaptic, playSuccessHaptic } from '@/integrations/haptics';
import { showToast } from '@/stores/toastStore';

export type SavedSegment = 'records' | 'companies';

type SaveFeedback = {
  /** `wasSaved` is false when the list was full. */
  reportSave: (wasSaved: boolean) => void;
  /** Offers Undo, which calls `restore`. */
  reportRemoval: (restore: () => boolean) => void;
};

type ListMessages = { saved: string; removed: string; limitReached: string };

/** The haptics and toasts that follow a change to a capped list. `onManage` opens that list. */
export function useListFeedback(listMessages: ListMessages, onManage: () => void): SaveFeedback {
  const { common, saved } = useMessages();

  function reportFullList(): void {
    showToast({
      message: listMessages.limitReached,
      action: { label: saved.manage, onPress: onManage },
    });
  }

  return {
    reportSave(wasSaved) {
      if (!wasSaved) return reportFullList();
      playSuccessHaptic();
      showToast({ message: listMessages.saved });
    },
    reportRemoval(restore) {
      const onPress = (): void => {
        if (!restore()) reportFullList();
      };
      playImpactHaptic();
      showToast({ message: listMessages.removed, action: { label: common.undo, onPress } });
    },
  };
}

export function useSaveFeedback(segment: SavedSegment): SaveFeedback {
  const openSaved = (): void => router.dismissTo({ pathname: '/saved', params: { segment } });
  return useListFeedback(useMessages().saved[segment], openSaved);
}
