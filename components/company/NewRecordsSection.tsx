import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordCard } from '@/components/records/RecordCard';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { useMessages } from '@/contexts/LanguageContext';
import type { CertificationItem } from '@/integrations/api/generated';

const COLLAPSED_COUNT = 3;

export function NewRecordsSection({ records }: { records: CertificationItem[] }): ReactElement {
  const { company } = useMessages();
  return (
    <CollapsibleSection
      title={company.newRecords}
      items={records}
      collapsedCount={COLLAPSED_COUNT}
      renderItems={(visibleRecords) => (
        <View testID="new-records">
          <RecordCard
            records={visibleRecords}
            getRowOptions={() => ({ isNew: true, hasCompanyLink: false })}
          />
        </View>
      )}
    />
  );
}
