import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { previewMatterImport } from '../../api/matters';
import { useToast } from '../../context/ToastContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useServerForm } from '../../hooks/useServerForm';
import { selectRows } from './importOutcomes';
import { ImportPreview } from './ImportPreview';
import { ImportTextForm } from './ImportTextForm';

export default function MatterImportScreen({ navigation }) {
  const { t } = useTranslation('matters');
  const { http } = useWorkspace();
  const showToast = useToast();
  const [preview, setPreview] = useState(null);
  // null until an import has run. The screen stays open while there are rows to correct.
  const [skippedRowCount, setSkippedRowCount] = useState(null);
  const isComplete = skippedRowCount === 0;

  const form = useServerForm({
    defaultValues: { text: '' },
    onSubmit: async ({ text }) =>
      setPreview({ text, report: await previewMatterImport(http, text) }),
  });
  useDiscardConfirmation(form.isDirty && !isComplete && !preview);
  // Going back from the preview returns to the rows.
  usePreventRemove(Boolean(preview), () => setPreview(null));

  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation]);

  function finishImport(report) {
    showToast(t('import.imported', { count: selectRows(report, 'new').length }));
    setSkippedRowCount(selectRows(report, 'invalid').length);
    setPreview(null);
  }

  return preview ? (
    <ImportPreview {...preview} onEdit={() => setPreview(null)} onImported={finishImport} />
  ) : (
    <ImportTextForm form={form} skippedRowCount={skippedRowCount} />
  );
}
