import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { SourceBadge } from '@/components/ui/SourceBadge';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useMessages } from '@/contexts/LanguageContext';
import type { TextRange } from '@/domain/textRanges';
import type { CertificationItem } from '@/integrations/api/generated';

// Only the row's padding is available below the link: the next row takes any touch beyond it.
const HIT_SLOP = {
  top: SIZES.touchTarget - TEXT_VARIANTS.small.lineHeight - SPACING.md,
  bottom: SPACING.md,
  left: SPACING.sm,
  right: SPACING.sm,
};

type Props = {
  record: CertificationItem;
  ranges?: readonly TextRange[];
  /** Without it, the name is plain text. */
  onPress?: () => void;
};

export function RecordCompanyLine({ record, ranges, onPress }: Props): ReactElement {
  const messages = useMessages();
  const name = (
    <HighlightedText
      variant="small"
      numberOfLines={1}
      text={record.companyName ?? messages.common.unknownCompany}
      ranges={ranges}
      style={styles.name}
    />
  );
  return (
    <View style={styles.line}>
      <SourceBadge source={record.source} />
      {onPress ? (
        <Pressable
          accessibilityRole="link"
          hitSlop={HIT_SLOP}
          onPress={onPress}
          style={styles.link}
        >
          {name}
          <Icon name="chevron-forward" size="xs" />
        </Pressable>
      ) : (
        name
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inlineGap,
    marginTop: SPACING.xs,
  },
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
