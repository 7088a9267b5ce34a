import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useOutbox } from '../../context/OutboxContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { shareItem } from '../../services/outbox/shareItem';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { Row } from '../layout/Flex';
import { useItemDiscardConfirmation } from './useItemDiscardConfirmation';

export function OutboxCardActions({ item }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const services = useServices();
  const { workspace } = useSession();
  const { store, uploader } = useOutbox();
  const confirmDiscard = useItemDiscardConfirmation();
  const { runAction, error } = useDeviceAction();
  const canContinue =
    item.status === 'editing' &&
    item.workspaceId === workspace?.id &&
    workspace.membership.role !== 'viewer';

  async function discardItem() {
    if (await confirmDiscard(item)) {
      await store.deleteItem(item.id);
    }
  }

  function continueItem() {
    const { id, appendToDraftId } = item;
    navigation.navigate(ROUTE_NAMES.capture, { outboxItemId: id, appendToDraftId });
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Row wrap>
        {canContinue && <Button label={t('outbox.continue')} isCompact onPress={continueItem} />}
        {item.status === 'failed' && (
          <Button label={t('retry')} isCompact onPress={() => uploader.retryItem(item.id)} />
        )}
        <Button
          label={t('share')}
          variant="neutral"
          isCompact
          onPress={() => runAction(() => shareItem(services, item))}
        />
        <Button
          label={t('outbox.discard')}
          variant="dangerLink"
          isCompact
          onPress={() => runAction(discardItem)}
        />
      </Row>
    </>
  );
}
