import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

type Props = {
  isVisible: boolean;
  title: string;
  /** Called on a downward drag, the scrim, the close button and Android's back action. */
  onClose: () => void;
  /** A row of buttons that stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Pass false when `children` contains its own list. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function Sheet({
  isVisible,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  const messages = useMessages();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { isMounted, dragGesture, scrimStyle, panelStyle } = useSheetMotion(isVisible, onClose);
  if (!isMounted) return null;

  const panelInsets = {
    marginTop: insets.top + SPACING.xl,
    paddingBottom: SPACING.lg + (keyboardHeight > 0 ? 0 : insets.bottom),
  };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            testID="sheet-scrim"
            accessible={false}
            onPress={onClose}
            style={styles.scrim}
          />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={styles.viewport}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, panelInsets, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <Text accessibilityRole="header" variant="section" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={messages.common.close} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                style={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.content}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: SIZES.chip,
    height: SIZES.bar,
    marginTop: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.inlineGap,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  content: { flexGrow: 0, flexShrink: 1, paddingHorizontal: SPACING.gutter },
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
  },
}));
