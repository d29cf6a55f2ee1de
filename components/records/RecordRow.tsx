import compact from 'lodash/compact';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openCompany } from '@/components/navigation/links';
import { getAccessibilityActionProps } from '@/components/ui/accessibilityActions';
import { Avatar } from '@/components/ui/Avatar';
import type { BadgeProps } from '@/components/ui/Badge';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/TextButton';
import { CATEGORY_ICONS } from '@/constants/categories';
import { SOURCE_TONES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { getRecordSubtitle, getRecordTitle } from '@/domain/recordTitle';
import type { TextRange } from '@/domain/textRanges';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { CertificationItem } from '@/integrations/api/generated';

import { RecordBadges } from './RecordBadges';
import { RecordCompanyLine } from './RecordCompanyLine';

export type RecordRowOptions = {
  highlights?: Partial<Record<'modelName' | 'productName' | 'companyName', readonly TextRange[]>>;
  /** A matching value that the row does not otherwise show, such as a derived model. */
  matchedField?: { label: string; text: string; ranges: readonly TextRange[] } | null;
  isNew?: boolean;
  badge?: BadgeProps;
  /** False on the company's own screen, where the link would lead nowhere. */
  hasCompanyLink?: boolean;
};

type Props = RecordRowOptions & {
  record: CertificationItem;
  onPress: () => void;
  /** Offered to screen readers in place of a gesture. */
  gestureAction?: Action;
  footer?: ReactNode;
};

/** A list memoizes the component that builds these props, such as `RecordListItem`. */
export function RecordRow({
  record,
  highlights,
  matchedField,
  isNew,
  badge,
  hasCompanyLink = true,
  onPress,
  gestureAction,
  footer,
}: Props): ReactElement {
  const { common } = useMessages();
  const { formatRelativeDate } = useFormatters();
  // In a compact layout the model needs the avatar's width.
  const hasAvatar = !useIsCompactLayout();
  const { companyId } = record;
  const subtitle = getRecordSubtitle(record);
  // A screen reader treats the row as one element, which hides the nested company link.
  const companyAction =
    hasCompanyLink && companyId
      ? { label: common.openCompany, onPress: () => openCompany(companyId) }
      : undefined;

  return (
    <Pressable
      testID="record-row"
      onPress={onPress}
      style={styles.row}
      {...getAccessibilityActionProps([companyAction, gestureAction])}
    >
      {hasAvatar && (
        <Avatar icon={CATEGORY_ICONS[record.category]} tone={SOURCE_TONES[record.source]} />
      )}
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.titleAndBadges}>
            <HighlightedText
              variant="rowTitle"
              numberOfLines={1}
              text={getRecordTitle(record)}
              ranges={record.modelName ? highlights?.modelName : highlights?.productName}
              style={styles.title}
            />
            <RecordBadges
              record={record}
              extraBadges={compact([badge, isNew && { label: common.new, isFilled: true }])}
            />
          </View>
          <Text variant="caption" style={styles.date}>
            {formatRelativeDate(record.certDate)}
          </Text>
        </View>
        {subtitle !== null && (
          <HighlightedText
            variant="rowText"
            numberOfLines={1}
            text={subtitle}
            ranges={highlights?.productName}
          />
        )}
        {matchedField && (
          <HighlightedText variant="small" color="textBody" numberOfLines={1} {...matchedField} />
        )}
        <RecordCompanyLine
          record={record}
          ranges={highlights?.companyName}
          onPress={companyAction?.onPress}
        />
        {footer}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1 },
  heading: { flexDirection: 'row', gap: SPACING.sm },
  titleAndBadges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.inlineGap,
    rowGap: SPACING.xxs,
  },
  title: { maxWidth: '100%' },
  date: { marginTop: SPACING.xxs },
});
