import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StateView } from '@/components/ui/StateView';
import { useMessages } from '@/contexts/LanguageContext';
import type { SavedSegment } from '@/hooks/useSaveFeedback';

const SEGMENT_DETAILS = {
  records: { icon: 'bookmark-outline', href: '/search' },
  companies: { icon: 'business-outline', href: '/companies' },
} as const;

export function SavedEmptyState({ segment }: { segment: SavedSegment }): ReactElement {
  const { emptyTitle, emptyMessage, emptyAction } = useMessages().saved[segment];
  const { icon, href } = SEGMENT_DETAILS[segment];
  const action = { label: emptyAction, onPress: () => router.navigate(href) };
  return (
    <StateView
      icon={icon}
      tone="accent"
      title={emptyTitle}
      message={emptyMessage}
      action={action}
    />
  );
}
