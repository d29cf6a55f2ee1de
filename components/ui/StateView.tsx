import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { Avatar } from './Avatar';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';
import type { Action } from './TextButton';

type Props = { icon: IconName; tone?: Tone; title: string; message?: string; action?: Action };

/** An empty, offline or error state. Given spare height, it sits above the centre. */
export function StateView({ icon, tone = 'neutral', title, message, action }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.topSpacer} />
      <Avatar icon={icon} tone={tone} size="xl" />
      <Text accessibilityRole="header" variant="section" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xl,
  },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  title: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
  action: { marginTop: SPACING.xl },
});
