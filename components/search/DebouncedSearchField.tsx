import debounce from 'lodash/debounce';
import { type ComponentProps, type ReactElement, useEffect, useMemo, useState } from 'react';

import { SearchField } from '@/components/ui/SearchField';

const DEBOUNCE_MS = 300;

type Props = Omit<ComponentProps<typeof SearchField>, 'value' | 'onChangeText'> & {
  initialText?: string;
  /** Called on every edit. */
  onEdit?: () => void;
  /** Called once typing pauses, and at once on submit or clear. Must keep its identity. */
  onTextSettled: (text: string) => void;
  onSubmit?: () => void;
};

/**
 * Owns its text, so that a keystroke re-renders nothing else and no caller can rewrite a Hangul
 * syllable during composition. To show other text, remount it with a new `key`.
 */
export function DebouncedSearchField({
  initialText = '',
  onEdit,
  onTextSettled,
  onSubmit,
  ...fieldProps
}: Props): ReactElement {
  const [text, setText] = useState(initialText);
  const settleText = useMemo(() => debounce(onTextSettled, DEBOUNCE_MS), [onTextSettled]);
  useEffect(() => settleText.cancel, [settleText]);

  function handleChangeText(newText: string): void {
    setText(newText);
    onEdit?.();
    settleText(newText);
    if (newText === '') settleText.flush();
  }

  function handleSubmit(): void {
    settleText.flush();
    onSubmit?.();
  }

  return (
    <SearchField
      {...fieldProps}
      value={text}
      onChangeText={handleChangeText}
      onSubmitEditing={handleSubmit}
    />
  );
}
