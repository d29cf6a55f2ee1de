import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import type { Search } from '@/domain/search/search';
import { useSearchDescription } from '@/hooks/useFilterLabels';

type Props = {
  icon: IconName;
  search: Search;
  badgeLabel?: string;
  onOpen: () => void;
  onRemove: () => void;
  testID: string;
};

/** A recent or a saved search. */
export function SearchShortcutRow({
  icon,
  search,
  badgeLabel,
  onOpen,
  onRemove,
  testID,
}: Props): ReactElement {
  const messages = useMessages().search;
  const describeSearch = useSearchDescription();
  const { title, details } = describeSearch(search);
  return (
    <View style={styles.row}>
      <Pressable testID={testID} onPress={onOpen} style={styles.link}>
        <Icon name={icon} />
        <View style={styles.description}>
          <Text weight="semiBold" numberOfLines={2} style={styles.text}>
            {title}
          </Text>
          {details !== '' && (
            <Text variant="caption" numberOfLines={2} style={styles.text}>
              {details}
            </Text>
          )}
        </View>
        {badgeLabel !== undefined && <Badge isFilled label={badgeLabel} />}
      </Pressable>
      <IconButton
        icon="close"
        size="md"
        color="textSecondary"
        label={messages.remove(title)}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingLeft: SPACING.rowPadding,
    paddingVertical: SPACING.sm,
  },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { maxWidth: '100%' },
});
