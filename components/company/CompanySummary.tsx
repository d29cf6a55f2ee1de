import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureLink } from '@/components/analysis/FigureLink';
import { openResults } from '@/components/navigation/searchLinks';
import { Card } from '@/components/ui/Card';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/TextButton';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { formatCount } from '@/domain/numberFormat';
import type { CompanyItem } from '@/integrations/api/generated';

// A longer name would fill several lines at the title size.
const MAX_TITLE_LENGTH = 20;

export function CompanySummary({ company }: { company: CompanyItem }): ReactElement {
  const messages = useMessages();
  const { formatDate } = useFormatters();
  const figures = [
    { source: null, count: company.totalCount },
    { source: 'RRA', count: company.rraCount },
    { source: 'KC', count: company.kcCount },
  ] as const;
  return (
    <Card testID="company-summary" style={styles.card}>
      <View style={styles.heading}>
        <CompanyAvatar name={company.name} size="lg" />
        <View style={styles.name}>
          <Text
            accessibilityRole="header"
            selectable
            variant={company.name.length > MAX_TITLE_LENGTH ? 'section' : 'title'}
          >
            {company.name}
          </Text>
          <Text variant="small">
            {messages.company.firstRecord(formatDate(company.firstCertDate))}
          </Text>
        </View>
      </View>
      <Divider />
      <View style={styles.figures}>
        {figures.map(({ source, count }) => (
          <Figure
            key={String(source)}
            label={source ?? messages.charts.total}
            count={count}
            onPress={() => openResults({ company, source })}
          />
        ))}
      </View>
    </Card>
  );
}

function Figure({ label, count, onPress }: Action & { count: number }): ReactElement {
  return (
    <FigureLink
      accessibilityLabel={`${label} ${formatCount(count)}`}
      onPress={count > 0 ? onPress : undefined}
      style={styles.figure}
    >
      <View style={styles.figureLabel}>
        <Text variant="caption">{label}</Text>
        {count > 0 && <Icon name="chevron-forward" size="xs" />}
      </View>
      <Text variant="section">{formatCount(count)}</Text>
    </FigureLink>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.rowPadding },
  heading: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1, justifyContent: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '25%', minHeight: SIZES.touchTarget },
  figureLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
