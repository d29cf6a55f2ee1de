import type { AccessibilityProps } from 'react-native';

import type { Action } from './TextButton';

/** Returns the props that offer each defined action in a screen reader's actions menu. */
export function getAccessibilityActionProps(
  optionalActions: (Action | undefined)[],
): AccessibilityProps {
  const actions = optionalActions.filter((action) => action !== undefined);
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
