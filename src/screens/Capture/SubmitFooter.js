import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { MAX_TEXT_LENGTH } from '../../constants/captures';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useToast } from '../../context/ToastContext';
import { useIsOnline } from '../../hooks/deviceStatus';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { getTextLength, hasContent } from '../../services/outbox/itemContent';

const canSubmitItem = item =>
  item.status === 'editing' && hasContent(item) && getTextLength(item) <= MAX_TEXT_LENGTH;

export function SubmitFooter({ session: { editor, item, recorder }, hasSaveFailed, disabled }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { runAction, isPending, error } = useDeviceAction();

  async function submitItem() {
    await recorder.stopRecording();
    // Stopping removes a recording that was too short to hold any audio.
    if (!canSubmitItem(editor.getItem())) {
      return;
    }
    await editor.submitItem();
    showToast(t(isOnline ? 'submitted' : 'submittedOffline'));
    if (item.appendToDraftId) {
      navigation.goBack();
    } else {
      navigation.popTo(ROUTE_NAMES.drawer, { screen: ROUTE_NAMES.home });
    }
  }

  return (
    <>
      {(hasSaveFailed || error) && <Banner tone="danger" message={t('storageError')} />}
      <Button
        label={t('submit')}
        isLoading={isPending}
        disabled={disabled || !canSubmitItem(item)}
        onPress={() => runAction(submitItem)}
      />
    </>
  );
}
