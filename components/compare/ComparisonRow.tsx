import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FigureLink } from '@/components/analysis/FigureLink';
import { SolidBar } from '@/components/charts/SolidBar';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { joinPhrases } from '@/domain/phrases';
import type { ComparedCompanies, ComparedCompany } from '@/hooks/useComparedCompanies';

type Props = {
  label: string;
  companies: ComparedCompanies;
  formatValue: (compared: ComparedCompany) => string;
  /** Adds a bar per company, which grows from the centre. Returns its length, from 0 to 1. */
  getBarRatio?: (compared: ComparedCompany) => number;
  getPressHandler?: (compared: ComparedCompany) => (() => void) | undefined;
};

/** One fact about both companies, with its label between their values. */
export function ComparisonRow({
  label,
  companies,
  formatValue,
  getBarRatio,
  getPressHandler,
}: Props): ReactElement {
  const styles = useStyles();
  const [first, second] = companies;

  function renderValue(compared: ComparedCompany): ReactElement {
    const value = formatValue(compared);
    return (
      <FigureLink
        accessibilityLabel={joinPhrases([compared.company.name, label, value])}
        onPress={getPressHandler?.(compared)}
        style={styles.cell}
      >
        <Text
          variant="rowText"
          weight="bold"
          color="textStrong"
          align={compared === first ? 'left' : 'right'}
        >
          {value}
        </Text>
      </FigureLink>
    );
  }

  return (
    <View testID="comparison-row">
      <View style={styles.values}>
        {renderValue(first)}
        <Text aria-hidden variant="small" align="center" style={styles.label}>
          {label}
        </Text>
        {renderValue(second)}
      </View>
      {getBarRatio && (
        <View style={styles.bars}>
          {companies.map((compared) => (
            <View
              key={compared.color}
              style={[styles.track, compared === first && styles.firstTrack]}
            >
              <SolidBar color={compared.color} ratio={getBarRatio(compared)} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  values: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  cell: { flex: 1, paddingVertical: SPACING.md },
  label: { maxWidth: '40%' },
  bars: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginTop: -SPACING.inlineGap,
    marginBottom: SPACING.md,
    pointerEvents: 'none',
  },
  track: { flex: 1, borderRadius: RADII.round, backgroundColor: colors.inset },
  firstTrack: { alignItems: 'flex-end' },
}));
