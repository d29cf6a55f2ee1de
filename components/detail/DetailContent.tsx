import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { SavedRecord } from '@/domain/saved/savedRecord';
import type { CertificationDetail } from '@/integrations/api/generated';
import { markRecordSeen } from '@/stores/savedRecordsStore';

import { DerivedModelsSection } from './DerivedModelsSection';
import { DetailFooter } from './DetailFooter';
import { FactsSection } from './FactsSection';
import { NoteCard } from './NoteCard';
import { RecallBanners } from './RecallBanners';
import { RelatedSection } from './RelatedSection';
import { RevisionsSection } from './RevisionsSection';
import { StaleCopyBanner } from './StaleCopyBanner';
import { StatusBanner } from './StatusBanner';
import { SummaryCard } from './SummaryCard';

type Props = {
  record: CertificationDetail;
  saved: SavedRecord | undefined;
  /** Set when `record` is an earlier copy because the latest request failed. */
  error: Error | null;
  onRetry: () => unknown;
};

export function DetailContent({ record, saved, error, onRetry }: Props): ReactElement {
  useFocusEffect(useCallback(() => markRecordSeen(record), [record]));
  return (
    <>
      <View style={styles.overview}>
        <StaleCopyBanner isUnlisted={saved?.isListed === false} error={error} onRetry={onRetry} />
        <SummaryCard record={record} />
        <RecallBanners record={record} />
        <StatusBanner record={record} />
        {saved && <NoteCard saved={saved} />}
      </View>
      <FactsSection record={record} />
      <DerivedModelsSection models={record.derivedModels} />
      <RevisionsSection record={record} />
      <RelatedSection records={record.relatedItems} />
      <DetailFooter officialUrl={record.officialUrl} />
    </>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.cardGap } });
