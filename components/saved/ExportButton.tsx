import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useMessages } from '@/contexts/LanguageContext';
import { useSavedRecordsExport } from '@/hooks/useCsvExport';

export function ExportButton(): ReactElement {
  const messages = useMessages();
  const { exportCsv, isExporting } = useSavedRecordsExport();
  return (
    <IconButton
      icon="download-outline"
      label={messages.export.savedRecords}
      isDisabled={isExporting}
      onPress={() => exportCsv()}
    />
  );
}
