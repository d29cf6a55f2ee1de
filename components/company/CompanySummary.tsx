import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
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
    { label: messages.charts.total, count: company.totalCount },
    { label: 'RRA', count: company.rraCount },
    { label: 'KC', count: company.kcCount },
  ];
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
        {figures.map(({ label, count }) => (
          <View
            key={label}
            accessible
            accessibilityLabel={`${label} ${formatCount(count)}`}
            style={styles.figure}
          >
            <Text variant="caption">{label}</Text>
            <Text variant="section">{formatCount(count)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.rowPadding },
  heading: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1, justifyContent: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '25%' },
});
