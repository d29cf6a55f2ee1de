import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { SPACING } from '@/constants/spacing';
import { STATUS_REASON_TONES } from '@/constants/statuses';
import { useMessages } from '@/contexts/LanguageContext';
import type { CertificationItem } from '@/integrations/api/generated';

type Props = {
  record: Pick<CertificationItem, 'isRecalled' | 'statusReason'>;
  extraBadges: BadgeProps[];
};

/** The recall, the status and `extraBadges` as one group, which wraps to a new line as a whole. */
export function RecordBadges({ record, extraBadges }: Props): ReactElement | null {
  const { common } = useMessages();
  const { isRecalled, statusReason } = record;
  const badges = compact<BadgeProps>([
    isRecalled && { label: common.recalled, tone: 'danger' },
    statusReason && {
      label: common.statusReasons[statusReason],
      tone: STATUS_REASON_TONES[statusReason],
    },
    ...extraBadges,
  ]);
  if (badges.length === 0) return null;

  return (
    <View style={styles.group}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
