import { router } from 'expo-router';

import { openCompany } from '@/components/navigation/links';
import { openSavedSearch } from '@/components/navigation/searchLinks';
import type { BadgeProps } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { useMessages } from '@/contexts/LanguageContext';
import { formatCount } from '@/domain/numberFormat';
import { getRecordChange } from '@/domain/saved/savedRecord';
import { formatSearchCount } from '@/domain/search/count';
import { useSavedCompanyNews, useSavedRecordNews } from '@/hooks/useSavedNews';
import { useSavedSearchNews } from '@/hooks/useSavedSearchNews';

export type NewsLine = {
  id: string;
  icon: IconName;
  label: string;
  badge: BadgeProps;
  onPress: () => void;
};

const RECORD_CHANGES = [
  { change: 'recalled', icon: 'warning-outline' },
  { change: 'statusChanged', icon: 'alert-circle-outline' },
] as const;

/** Returns the news about the user's saved items, the most serious first. */
export function useNewsLines(): NewsLine[] {
  return [...useRecordLines(), ...useCompanyLines(), ...useSearchLines()];
}

function useRecordLines(): NewsLine[] {
  const { common, home } = useMessages();
  const changedRecords = useSavedRecordNews();

  return RECORD_CHANGES.flatMap(({ change, icon }) => {
    const count = changedRecords.filter((saved) => getRecordChange(saved) === change).length;
    if (count === 0) return [];
    return {
      id: change,
      icon,
      label: home.news.recordChanges[change],
      badge: { label: common.recordCount(count), tone: 'danger' },
      onPress: () => router.navigate('/saved?segment=records'),
    };
  });
}

function useCompanyLines(): NewsLine[] {
  const { news } = useMessages().home;

  return useSavedCompanyNews().map(({ companyId, name, newCount }) => ({
    id: companyId,
    icon: 'business-outline',
    label: name,
    badge: { label: news.newRecords(formatCount(newCount)), isFilled: true },
    onPress: () => openCompany(companyId),
  }));
}

function useSearchLines(): NewsLine[] {
  const { news } = useMessages().home;

  return useSavedSearchNews().map(({ id, label, newCount, isCapped }) => ({
    id,
    icon: 'search-outline',
    label,
    badge: {
      label: news.newRecords(formatSearchCount({ count: newCount, isCapped })),
      isFilled: true,
    },
    onPress: () => openSavedSearch(id),
  }));
}
