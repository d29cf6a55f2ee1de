import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/categories';
import { RADII } from '@/constants/radii';
import { SOURCE_TONES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { getRecordSubtitle, getRecordTitle } from '@/domain/recordTitle';
import { useCopyText } from '@/hooks/useCopyText';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { CertificationItem } from '@/integrations/api/generated';

import { selectTitleVariant } from './titleVariant';

export function SummaryCard({ record }: { record: CertificationItem }): ReactElement {
  const styles = useStyles();
  const { common, detail } = useMessages();
  const copyText = useCopyText();
  // In a compact layout the model needs the avatar's width.
  const hasAvatar = !useIsCompactLayout();
  const tone = SOURCE_TONES[record.source];
  const title = getRecordTitle(record);
  const subtitle = getRecordSubtitle(record);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Badge label={common.sources[record.source]} tone={tone} />
          <Text
            accessibilityRole="header"
            variant={selectTitleVariant(title)}
            selectable
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        {hasAvatar && <Avatar icon={CATEGORY_ICONS[record.category]} tone={tone} size="lg" />}
      </View>
      {subtitle !== null && <Text selectable>{subtitle}</Text>}
      <View style={styles.numberBox}>
        <View style={styles.number}>
          <Text variant="caption">{detail.fields.certNumber}</Text>
          <Text variant="rowTitle" selectable>
            {record.certNumber}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          size="md"
          color="accent"
          label={detail.copyNumber}
          onPress={() => copyText(record.certNumber)}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs },
  heading: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, alignItems: 'flex-start', gap: SPACING.inlineGap },
  title: { alignSelf: 'stretch' },
  numberBox: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingLeft: SPACING.rowPadding,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  number: { flex: 1 },
}));
