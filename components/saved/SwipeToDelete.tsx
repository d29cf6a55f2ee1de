import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useMessages } from '@/contexts/LanguageContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

type Props = { onDelete: () => void; children: ReactNode };

/** Deletes on a swipe to the left. The child must offer `onDelete` as an accessibility action. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const messages = useMessages();
  return (
    <Swipeable
      rightThreshold={SIZES.swipeAction}
      childrenContainerStyle={styles.row}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View aria-hidden style={styles.track}>
          <View style={styles.action}>
            <Icon name="trash-outline" size="lg" color="onFill" />
            <Text
              variant="small"
              weight="semiBold"
              color="onFill"
              maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            >
              {messages.common.delete}
            </Text>
          </View>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  track: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.dangerFill,
  },
  action: { width: SIZES.swipeAction, alignItems: 'center', gap: SPACING.xxs },
}));
