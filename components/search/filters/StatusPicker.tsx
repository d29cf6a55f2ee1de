import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { zStatus } from '@/integrations/api/generated/zod.gen';

import type { FilterEditorProps } from './types';

export function StatusPicker({ filters, onChange }: FilterEditorProps): ReactElement {
  const { common, search } = useMessages();
  return (
    <View accessibilityRole="radiogroup">
      {[null, ...zStatus.options].map((status) => {
        const isSelected = status === filters.status;
        return (
          <Pressable
            key={status ?? 'all'}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange({ status })}
            style={styles.option}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size="lg"
              color={isSelected ? 'accent' : 'textSecondary'}
            />
            <View style={styles.description}>
              <Text weight="semiBold">{status ? common.statuses[status] : common.all}</Text>
              {status && <Text variant="small">{search.filters.statusDescriptions[status]}</Text>}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm,
  },
  description: { flex: 1 },
});
