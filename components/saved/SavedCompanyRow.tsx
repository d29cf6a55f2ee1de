import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openCompany } from '@/components/navigation/links';
import { getAccessibilityActionProps } from '@/components/ui/accessibilityActions';
import { Badge } from '@/components/ui/Badge';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { countNewRecords, type SavedCompany } from '@/domain/saved/savedCompany';
import { useSaveFeedback } from '@/hooks/useSaveFeedback';
import { removeSavedCompany } from '@/stores/savedCompaniesStore';

import { SwipeToDelete } from './SwipeToDelete';

type Props = { saved: SavedCompany };

export const SavedCompanyRow = memo(function SavedCompanyRow({ saved }: Props): ReactElement {
  const messages = useMessages();
  const { formatRelativeDate } = useFormatters();
  const { reportRemoval } = useSaveFeedback('companies');
  const newCount = countNewRecords(saved);
  const latestRecord = messages.saved.latestRecord(formatRelativeDate(saved.lastCertDate));
  const deleteCompany = (): void => reportRemoval(removeSavedCompany(saved));
  return (
    <SwipeToDelete onDelete={deleteCompany}>
      <Pressable
        onPress={() => openCompany(saved.companyId)}
        style={styles.row}
        {...getAccessibilityActionProps([
          { label: messages.common.delete, onPress: deleteCompany },
        ])}
      >
        <CompanyAvatar name={saved.name} />
        <View style={styles.content}>
          <View style={styles.summary}>
            <Text variant="rowTitle" numberOfLines={1}>
              {saved.name}
            </Text>
            <Text variant="small">{`${messages.common.recordCount(saved.totalCount)} · ${latestRecord}`}</Text>
          </View>
          {newCount > 0 && <Badge isFilled label={messages.saved.newSinceLastVisit(newCount)} />}
        </View>
        <Icon name="chevron-forward" size="sm" />
      </Pressable>
    </SwipeToDelete>
  );
});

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
