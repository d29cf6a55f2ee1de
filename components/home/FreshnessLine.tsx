import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages, useToday } from '@/contexts/LanguageContext';
import { useColors } from '@/contexts/ThemeContext';
import { getKstDate, getKstTime } from '@/domain/dates';

type Props = { date: string; lastSyncedAt: string | null; isDelayed: boolean };

export function FreshnessLine({ date, lastSyncedAt, isDelayed }: Props): ReactElement {
  const messages = useMessages().home;
  const { formatMonthDayTime, formatWeekdayDate } = useFormatters();
  const today = useToday();
  const colors = useColors();

  function formatSyncTime(timestamp: string): string {
    return getKstDate(timestamp) === today ? getKstTime(timestamp) : formatMonthDayTime(timestamp);
  }

  return (
    <View style={styles.line}>
      <Text variant="small" weight="semiBold" color="textBody">
        {formatWeekdayDate(date)}
      </Text>
      <View style={styles.status}>
        <View
          style={[styles.dot, { backgroundColor: isDelayed ? colors.warning : colors.success }]}
        />
        <Text variant="small">
          {lastSyncedAt ? messages.updatedAt(formatSyncTime(lastSyncedAt)) : messages.neverUpdated}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingTop: SPACING.inlineGap,
    paddingHorizontal: SPACING.xxs,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.inlineGap },
  dot: { width: SIZES.dot, height: SIZES.dot, borderRadius: RADII.round },
});
