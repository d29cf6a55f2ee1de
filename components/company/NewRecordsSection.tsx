import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RecordCard } from '@/components/records/RecordCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMessages } from '@/contexts/LanguageContext';
import type { CertificationItem } from '@/integrations/api/generated';

const COLLAPSED_ROW_COUNT = 3;

export function NewRecordsSection({
  records,
}: {
  records: readonly CertificationItem[];
}): ReactElement | null {
  const { common, company } = useMessages();
  const [isExpanded, setIsExpanded] = useState(false);
  if (records.length === 0) return null;

  const visibleRecords = isExpanded ? records : records.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: common.seeAll, onPress: () => setIsExpanded(true) };
  return (
    <View testID="new-records">
      <SectionHeader
        title={company.newRecords}
        action={visibleRecords.length < records.length ? expandAction : undefined}
      />
      <RecordCard records={visibleRecords} getRowOptions={() => ({ isNew: true })} />
    </View>
  );
}
