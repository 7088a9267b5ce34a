import Eye from 'lucide-react-native/icons/eye';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { updateTemplate } from '../../api/templates';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useToast } from '../../context/ToastContext';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { FileNameSection } from './FileNameSection';
import { HouseStyleSection } from './HouseStyleSection';
import { LetterheadSection } from './LetterheadSection';

const selectFormValues = ({ styleRules, footerText, fileNamePattern }) => ({
  styleRules,
  footerText,
  fileNamePattern,
});

export function TemplateEditor({ titles, template, onPreview }) {
  const { t } = useTranslation('templates');
  const showToast = useToast();
  const update = useWorkspaceMutation(updateTemplate);
  const onSavedRef = useRef(null);
  const form = useServerForm({
    defaultValues: selectFormValues(template),
    onSubmit: async values => {
      form.reset(selectFormValues(await update.mutateAsync({ id: template.id, ...values })));
      onSavedRef.current();
    },
  });
  useDiscardConfirmation(form.isDirty);

  function saveTemplate(onSaved) {
    onSavedRef.current = onSaved;
    form.submitForm();
  }

  const footer = (
    <>
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Row wrap>
        <Button
          label={t(form.isDirty ? 'saveAndPreview' : 'preview')}
          icon={Eye}
          variant="neutral"
          disabled={form.isSubmitting}
          style={styles.button}
          onPress={() => (form.isDirty ? saveTemplate(onPreview) : onPreview())}
        />
        <Button
          label={t('save')}
          isLoading={form.isSubmitting}
          disabled={!form.isDirty}
          style={styles.button}
          onPress={() => saveTemplate(() => showToast(t('saved')))}
        />
      </Row>
    </>
  );
  return (
    <Screen {...titles} footer={footer}>
      <ScrollContent>
        <LetterheadSection template={template} />
        <HouseStyleSection form={form} template={template} />
        <FileNameSection form={form} template={template} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
