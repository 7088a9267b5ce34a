import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';

export function ImportTextForm({ form, skippedRowCount }) {
  const { t } = useTranslation('matters');
  return (
    <Screen
      title={t('import.title')}
      footer={<SubmitControls form={form} label={t('import.preview')} />}
    >
      <ScrollContent>
        {skippedRowCount > 0 ? (
          <Banner tone="warning" message={t('import.remaining', { count: skippedRowCount })} />
        ) : (
          <Banner
            icon={FileSpreadsheet}
            title={t('import.intro')}
            message={t('import.instructions')}
          />
        )}
        <Card>
          <FormTextField
            form={form}
            name="text"
            label={t('import.rows')}
            placeholder={t('import.placeholder')}
            hint={t('import.hint')}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            style={styles.input}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

// Without a fixed height, the field would grow to thousands of lines.
const styles = StyleSheet.create({ input: { height: 180 } });
