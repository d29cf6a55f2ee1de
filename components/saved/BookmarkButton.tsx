import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useMessages } from '@/contexts/LanguageContext';
import type { SavedSegment } from '@/hooks/useSaveFeedback';

type Props = { segment: SavedSegment; isSaved: boolean; onPress: () => void };

export function BookmarkButton({ segment, isSaved, onPress }: Props): ReactElement {
  const { save, unsave } = useMessages().saved[segment];
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'accent' : 'textStrong'}
      label={isSaved ? unsave : save}
      onPress={onPress}
    />
  );
}
