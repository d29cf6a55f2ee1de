import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DonutChart } from '@/components/charts/DonutChart';
import { useChartSelection } from '@/components/charts/useChartSelection';
import { Card } from '@/components/ui/Card';
import { CHART_SIZES } from '@/constants/charts';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { formatShare } from '@/domain/numberFormat';
import { joinPhrases } from '@/domain/phrases';
import { OTHER_KEY } from '@/domain/shares';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { DonutReadout } from './DonutReadout';
import { LegendGrid } from './LegendGrid';
import { LegendRow, type LegendEntry } from './LegendRow';
import { OtherMembers } from './OtherMembers';

const MAX_ROWS_BESIDE_DONUT = 6;

type Props = {
  testID: string;
  title: string;
  entries: readonly LegendEntry[];
  /** What the "Other" entry groups. */
  otherMembers: readonly LegendEntry[];
};

/** A donut with its legend, which is beside it when short and otherwise below it. */
export function ShareCard({ testID, title, entries, otherMembers }: Props): ReactElement {
  const { charts } = useMessages();
  const columnCount = useIsCompactLayout() ? 1 : 2;
  const { selectedItem, ...selection } = useChartSelection(entries, 'key');
  const [isExpanded, setIsExpanded] = useState(false);
  // "Other" has nothing to expand to when it holds only the category of that name.
  const isExpandable = otherMembers.some(({ key }) => key !== OTHER_KEY);
  const other = entries.find(({ key }) => isExpandable && key === OTHER_KEY);
  const isLegendBeside = columnCount === 2 && entries.length <= MAX_ROWS_BESIDE_DONUT;
  const shareTexts = entries.map((entry) => `${entry.label} ${formatShare(entry)}`);

  function openSlice(index: number | null): void {
    selection.onSelect(index);
    if (index !== null) entries[index]?.openRecords();
  }

  return (
    <Card testID={`${testID}-card`}>
      <View style={isLegendBeside ? styles.row : styles.column}>
        <DonutChart
          {...selection}
          testID={`${testID}-chart`}
          accessibilityLabel={joinPhrases([charts.chartName(title), ...shareTexts])}
          diameter={isLegendBeside ? CHART_SIZES.donutDiameter : CHART_SIZES.largeDonutDiameter}
          slices={entries}
          onTap={openSlice}
        >
          <DonutReadout entries={entries} selectedEntry={selectedItem} />
        </DonutChart>
        <LegendGrid
          columnCount={isLegendBeside ? 1 : columnCount}
          style={isLegendBeside ? styles.legendBeside : styles.legendBelow}
        >
          {entries.map((entry) =>
            entry === other ? (
              <LegendRow
                key={entry.key}
                entry={entry}
                isExpanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            ) : (
              <LegendRow key={entry.key} entry={entry} onPress={entry.openRecords} />
            ),
          )}
        </LegendGrid>
      </View>
      {other && isExpanded && (
        <OtherMembers other={other} members={otherMembers} columnCount={columnCount} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { alignItems: 'center', gap: SPACING.md },
  legendBeside: { flex: 1, marginVertical: -SPACING.sm },
  legendBelow: { alignSelf: 'stretch', marginBottom: -SPACING.sm },
});
