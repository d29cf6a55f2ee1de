import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecallBanner } from '@/components/records/RecallBanner';
import { SPACING } from '@/constants/spacing';
import type { RecallItem } from '@/integrations/api/generated';

/** The recalls of a searched number that has no record of its own. */
export function NumberRecalls({ recalls }: { recalls: RecallItem[] }): ReactElement[] {
  return recalls.map((recall) => (
    <View key={recall.id} style={styles.recall}>
      <RecallBanner recall={recall} />
    </View>
  ));
}

const styles = StyleSheet.create({
  recall: { marginTop: SPACING.xs, marginBottom: SPACING.cardGap },
});
