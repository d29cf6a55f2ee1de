import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DetailContent } from '@/components/detail/DetailContent';
import { DetailSkeleton } from '@/components/detail/DetailSkeleton';
import { ShareButton } from '@/components/detail/ShareButton';
import { SaveRecordButton } from '@/components/saved/SaveRecordButton';
import { ErrorStateView } from '@/components/ui/ErrorStateView';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMessages } from '@/contexts/LanguageContext';
import { useCertification } from '@/hooks/useCertification';
import { useSavedRecord } from '@/stores/savedRecordsStore';

export default function DetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const messages = useMessages();
  const { data, error, refetch } = useCertification(id);
  const saved = useSavedRecord(id);
  // Keeps the record on screen when it is unsaved while offline.
  const [initialSnapshot] = useState(saved?.snapshot);
  const record = data ?? saved?.snapshot ?? initialSnapshot;
  const fallback = error ? <ErrorStateView error={error} onRetry={refetch} /> : <DetailSkeleton />;

  return (
    <Screen>
      <StackHeader title={messages.detail.title}>
        {record && <ShareButton record={record} />}
        {record && <SaveRecordButton record={record} />}
      </StackHeader>
      <ScreenScrollView onRefresh={refetch}>
        {record ? (
          <DetailContent record={record} saved={saved} error={error} onRetry={refetch} />
        ) : (
          fallback
        )}
      </ScreenScrollView>
    </Screen>
  );
}
