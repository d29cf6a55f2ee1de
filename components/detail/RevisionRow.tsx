import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openRecord } from '@/components/navigation/links';
import { StatusBadge } from '@/components/records/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { joinPhrases } from '@/domain/phrases';
import type { Revision } from '@/integrations/api/generated';

type Props = { revision: Revision; isCurrent: boolean };

export function RevisionRow({ revision, isCurrent }: Props): ReactElement {
  const { common, detail } = useMessages();
  const { formatDate } = useFormatters();
  const content = (
    <>
      <View style={styles.summary}>
        <Text variant="rowText" weight="bold" color="textStrong">
          {revision.certNumber}
        </Text>
        <Text variant="caption">
          {joinPhrases([formatDate(revision.certDate), revision.changeReason])}
        </Text>
      </View>
      <View style={styles.badges}>
        {isCurrent && <Badge label={detail.currentRevision} tone="accent" />}
        {revision.isRecalled && <Badge label={common.recalled} tone="danger" />}
        {revision.statusReason ? (
          <StatusBadge reason={revision.statusReason} />
        ) : (
          <Badge label={detail.activeRevision} tone="success" />
        )}
      </View>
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
  badges: { flexDirection: 'row', gap: SPACING.xs },
});
