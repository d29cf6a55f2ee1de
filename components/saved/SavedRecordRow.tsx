import { memo, type ReactElement } from 'react';

import { RecordRow } from '@/components/records/RecordRow';
import { useMessages } from '@/contexts/LanguageContext';
import { getRecordChange, type SavedRecord } from '@/domain/saved/savedRecord';
import { useSaveFeedback } from '@/hooks/useSaveFeedback';
import { removeSavedRecord } from '@/stores/savedRecordsStore';

import { RowCallout } from './RowCallout';
import { SwipeToDelete } from './SwipeToDelete';

type Props = { saved: SavedRecord; onPress: (saved: SavedRecord) => void };

export const SavedRecordRow = memo(function SavedRecordRow({
  saved,
  onPress,
}: Props): ReactElement {
  const messages = useMessages();
  const { reportRemoval } = useSaveFeedback('records');
  const change = getRecordChange(saved);
  const deleteRecord = (): void => reportRemoval(removeSavedRecord(saved));
  return (
    <SwipeToDelete onDelete={deleteRecord}>
      <RecordRow
        record={saved.snapshot}
        badge={saved.isListed ? undefined : { label: messages.saved.noLongerListed }}
        onPress={() => onPress(saved)}
        gestureAction={{ label: messages.common.delete, onPress: deleteRecord }}
        footer={
          <>
            {change && <RowCallout variant="change" text={messages.saved.changes[change]} />}
            {saved.note !== '' && <RowCallout variant="note" text={saved.note} />}
          </>
        }
      />
    </SwipeToDelete>
  );
});
