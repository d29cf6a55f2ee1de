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

/** The haptics and toasts that follow a change to one of the saved lists. */
export function useSaveFeedback(segment: SavedSegment): SaveFeedback {
  const { common, saved } = useMessages();

  function reportFullList(): void {
    const onPress = (): void => router.dismissTo({ pathname: '/saved', params: { segment } });
    showToast({ message: saved[segment].limitReached, action: { label: saved.manage, onPress } });
  }

  return {
    reportSave(wasSaved) {
      if (!wasSaved) return reportFullList();
      playSuccessHaptic();
      showToast({ message: saved[segment].saved });
    },
    reportRemoval(restore) {
      const onPress = (): void => {
        if (!restore()) reportFullList();
      };
      playImpactHaptic();
      showToast({ message: saved[segment].removed, action: { label: common.undo, onPress } });
    },
  };
}
