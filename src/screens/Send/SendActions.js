import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { Row } from '../../components/layout/Flex';
import { useSession } from '../../context/SessionContext';

export function SendActions({ form, canShare, onSubmit }) {
  const { t } = useTranslation('send');
  const { isEmailVerified } = useSession().user;
  const pendingAction = form.isSubmitting && form.getValues('action');
  return (
    <>
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Row wrap>
        {canShare && (
          <Button
            label={t('share')}
            icon={Share}
            variant="neutral"
            isLoading={pendingAction === 'share'}
            disabled={form.isSubmitting}
            style={styles.secondary}
            onPress={() => onSubmit('share')}
          />
        )}
        <Button
          label={t('send')}
          icon={Send}
          isLoading={pendingAction === 'send'}
          disabled={form.isSubmitting || !isEmailVerified}
          style={styles.primary}
          onPress={() => onSubmit('send')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 4 } });
