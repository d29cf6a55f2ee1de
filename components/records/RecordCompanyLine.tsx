import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openCompany } from '@/components/navigation/links';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { SourceBadge } from '@/components/ui/SourceBadge';
import { Text } from '@/components/ui/Text';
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

type Props = { record: CertificationItem; ranges?: readonly TextRange[] };

export function RecordCompanyLine({ record, ranges }: Props): ReactElement {
  const messages = useMessages();
  const { companyId, companyName } = record;
  return (
    <View style={styles.line}>
      <SourceBadge source={record.source} />
      {companyId && companyName ? (
        <Pressable
          accessibilityRole="link"
          hitSlop={HIT_SLOP}
          onPress={() => openCompany(companyId)}
          style={styles.link}
        >
          <HighlightedText
            variant="small"
            numberOfLines={1}
            text={companyName}
            ranges={ranges}
            style={styles.name}
          />
          <Icon name="chevron-forward" size="xs" />
        </Pressable>
      ) : (
        <Text variant="small">{messages.common.unknownCompany}</Text>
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
