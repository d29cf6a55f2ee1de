import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RecordCard } from '@/components/records/RecordCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import type { CertificationItem } from '@/integrations/api/generated';

export function RelatedSection({ records }: { records: CertificationItem[] }): ReactElement | null {
  const { detail } = useMessages();
  if (records.length === 0) return null;
  return (
    <>
      <SectionHeader title={detail.related} />
      <RecordCard records={records} />
      <Text variant="caption" style={styles.explanation}>
        {detail.relatedExplanation}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ explanation: { marginTop: SPACING.sm } });
