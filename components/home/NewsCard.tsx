import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';

import { type NewsLine, useNewsLines } from './useNewsLines';

const COLLAPSED_LINE_COUNT = 3;

export function NewsCard(): ReactElement | null {
  const { common, home } = useMessages();
  const lines = useNewsLines();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
  const overflowCount = lines.length - COLLAPSED_LINE_COUNT;

  if (lines.length === 0) return null;
  return (
    <Card testID="news-card" isPadded={false} style={styles.card}>
      <View style={styles.heading}>
        <Text accessibilityRole="header" variant="small" weight="semiBold">
          {home.news.title}
        </Text>
        {overflowCount > 0 && (
          <TextButton
            label={isExpanded ? common.showFewer : home.news.showMore(overflowCount)}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {visibleLines.map((line) => (
        <NewsRow key={line.id} line={line} />
      ))}
    </Card>
  );
}

function NewsRow({ line }: { line: NewsLine }): ReactElement {
  return (
    <Pressable onPress={line.onPress} style={styles.row}>
      <Icon name={line.icon} />
      <Text weight="semiBold" color="textStrong" numberOfLines={2} style={styles.label}>
        {line.label}
      </Text>
      <Badge {...line.badge} />
      <Icon name="chevron-forward" size="xs" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.rowPadding, paddingBottom: SPACING.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZES.touchTarget,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  label: { flex: 1 },
});
