import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openRecord } from '@/components/navigation/links';
import { RecordBadges } from '@/components/records/RecordBadges';
import type { BadgeProps } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { joinPhrases } from '@/domain/phrases';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Revision } from '@/integrations/api/generated';

type Props = { revision: Revision; isCurrent: boolean };

export function RevisionRow({ revision, isCurrent }: Props): ReactElement {
  const { detail } = useMessages();
  const { formatDate } = useFormatters();
  // In a compact layout only some rows have room for their badges, so all rows put them below.
  const isStacked = useIsCompactLayout();
  const extraBadges = compact<BadgeProps>([
    revision.statusReason === null && { label: detail.activeRevision, tone: 'success' },
    isCurrent && { label: detail.currentRevision, tone: 'accent' },
  ]);
  const content = (
    <>
      <View style={[styles.summary, isStacked && styles.stackedSummary]}>
        <Text variant="rowText" weight="bold" color="textStrong">
          {revision.certNumber}
        </Text>
        <Text variant="caption">
          {joinPhrases([formatDate(revision.certDate), revision.changeReason])}
        </Text>
      </View>
      <RecordBadges record={revision} extraBadges={extraBadges} />
    </>
  );
  return isCurrent ? (
    <View accessible style={styles.row}>
      {content}
    </View>
  ) : (
    <Pressable onPress={() => openRecord(revision.id)} style={styles.row}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  summary: { maxWidth: '100%', gap: SPACING.xxs },
  stackedSummary: { width: '100%' },
});
