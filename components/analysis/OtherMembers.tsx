import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';

import { LegendGrid } from './LegendGrid';
import { LegendRow, type LegendEntry } from './LegendRow';

type Props = { other: LegendEntry; members: readonly LegendEntry[]; columnCount: number };

/** What the "Other" slice groups, with a link to all of its records. */
export function OtherMembers({ other, members, columnCount }: Props): ReactElement {
  const { charts } = useMessages();
  return (
    <View style={styles.panel}>
      <Divider />
      <View style={styles.heading}>
        <Text variant="small" style={styles.title}>
          {charts.groupedInOther(other.count)}
        </Text>
        <TextButton label={charts.viewRecords} onPress={other.openRecords} />
      </View>
      <LegendGrid columnCount={columnCount}>
        {members.map((member) => (
          <LegendRow key={member.key} entry={member} onPress={member.openRecords} />
        ))}
      </LegendGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: SPACING.lg, marginBottom: -SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  title: { flex: 1 },
});
