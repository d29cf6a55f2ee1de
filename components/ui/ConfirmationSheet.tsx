import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMessages } from '@/contexts/LanguageContext';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before a destructive action. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const messages = useMessages();
  const footer = (
    <>
      <Button variant="secondary" label={messages.common.cancel} onPress={sheetProps.onClose} />
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} style={styles.confirm} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text>{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ confirm: { flex: 1 } });
