import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { openSearch } from '@/components/navigation/searchLinks';
import { RecordCard } from '@/components/records/RecordCard';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateView } from '@/components/ui/StateView';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import type { Home } from '@/integrations/api/generated';

export function LatestRecords({ home }: { home: Home }): ReactElement {
  const messages = useMessages();
  const { latest } = messages.home;
  const [isMajorBrandsOnly, setIsMajorBrandsOnly] = useState(false);
  const records = isMajorBrandsOnly ? home.majorBrandItems : home.latestItems;
  const showAllBrands = () => setIsMajorBrandsOnly(false);

  return (
    <>
      <SectionHeader
        title={latest.title}
        action={{ label: messages.common.seeAll, onPress: () => openSearch() }}
      />
      <ChipGroup style={styles.chips}>
        <Chip label={messages.common.all} isSelected={!isMajorBrandsOnly} onPress={showAllBrands} />
        <Chip
          label={latest.majorBrands}
          isSelected={isMajorBrandsOnly}
          onPress={() => setIsMajorBrandsOnly(true)}
        />
      </ChipGroup>
      {records.length > 0 ? (
        <RecordCard records={records} />
      ) : (
        <Card isPadded={false}>
          <StateView
            icon="pricetags-outline"
            title={latest.noMajorBrandsTitle}
            message={latest.noMajorBrandsMessage}
            action={{ label: latest.showAllBrands, onPress: showAllBrands }}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: SPACING.md } });
