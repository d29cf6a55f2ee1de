import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAccessibilityActionProps } from '@/components/ui/accessibilityActions';
import { Badge } from '@/components/ui/Badge';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { joinPhrases } from '@/domain/phrases';
import type { TextRange } from '@/domain/textRanges';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { CompanyItem } from '@/integrations/api/generated';

const NO_BREAK_SPACE = '\u00A0';

type Props = {
  company: Pick<CompanyItem, 'name' | 'totalCount' | 'lastCertDate'>;
  onPress: () => void;
  highlights?: readonly TextRange[];
  /** Announces new records. */
  badgeLabel?: string;
  /** Offered to screen readers in place of a gesture. */
  gestureAction?: Action;
};

export function CompanyRow({
  company,
  onPress,
  highlights,
  badgeLabel,
  gestureAction,
}: Props): ReactElement {
  const messages = useMessages();
  const { formatRelativeDate } = useFormatters();
  // In a compact layout the summary needs the avatar's width.
  const hasAvatar = !useIsCompactLayout();
  const latestRecord = messages.company.latestRecord(formatRelativeDate(company.lastCertDate));
  // A summary that needs two lines breaks between its phrases.
  const summary = joinPhrases([
    messages.common.recordCount(company.totalCount),
    latestRecord.replaceAll(' ', NO_BREAK_SPACE),
  ]);
  return (
    <Pressable
      testID="company-row"
      onPress={onPress}
      style={styles.row}
      {...getAccessibilityActionProps([gestureAction])}
    >
      {hasAvatar && <CompanyAvatar name={company.name} />}
      <View style={styles.content}>
        <View style={styles.summary}>
          <HighlightedText
            variant="rowTitle"
            numberOfLines={2}
            text={company.name}
            ranges={highlights}
          />
          <Text variant="small">{summary}</Text>
        </View>
        {badgeLabel !== undefined && <Badge isFilled label={badgeLabel} />}
      </View>
      <Icon name="chevron-forward" size="sm" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: SPACING.md,
  },
  // The badge moves below the summary when the two do not fit side by side.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.inlineGap,
  },
  summary: { maxWidth: '100%' },
});
