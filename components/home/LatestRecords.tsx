import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openSearch } from '@/components/navigation/searchLinks';
import { RecordCard } from '@/components/records/RecordCard';
import type { RecordRowOptions } from '@/components/records/RecordRow';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateView } from '@/components/ui/StateView';
import { SPACING } from '@/constants/spacing';
import { useMessages, useToday } from '@/contexts/LanguageContext';
import { getKstDate } from '@/domain/dates';
import type { CertificationItem, Home } from '@/integrations/api/generated';
import { setMajorBrandsOnly, usePreferencesStore } from '@/stores/preferencesStore';

export function LatestRecords({ home }: { home: Home }): ReactElement {
  const messages = useMessages();
  const { latest } = messages.home;
  const today = useToday();
  const isMajorBrandsOnly = usePreferencesStore((state) => state.isMajorBrandsOnly);
  const records = isMajorBrandsOnly ? home.majorBrandItems : home.latestItems;
  const showAllBrands = () => setMajorBrandsOnly(false);

  // The major brands are ordered by discovery, so the badge explains an old date near the top.
  function getRowOptions({ discoveredAt }: CertificationItem): RecordRowOptions {
    return {
      isNew: isMajorBrandsOnly && discoveredAt !== null && getKstDate(discoveredAt) === today,
    };
  }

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
          onPress={() => setMajorBrandsOnly(true)}
        />
      </ChipGroup>
      {records.length > 0 ? (
        <RecordCard records={records} getRowOptions={getRowOptions} />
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
