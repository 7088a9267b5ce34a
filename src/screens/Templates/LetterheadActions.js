import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { removeLetterhead, uploadLetterhead } from '../../api/templates';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { Row } from '../../components/layout/Flex';
import { useConfirmation } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';

export function LetterheadActions({ template }) {
  const { t } = useTranslation('templates');
  const { photos } = useServices();
  const requestConfirmation = useConfirmation();
  const removal = useWorkspaceMutation(removeLetterhead);
  const upload = useWorkspaceMutation(async http => {
    const [photo] = await photos.pickPhotos(1, { keepsPng: true });
    return photo && uploadLetterhead(http, { id: template.id, uri: photo.uri });
  });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('letterhead.removeTitle'),
      message: t('letterhead.removeMessage'),
      confirmLabel: t('remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(template.id);
    }
  }

  return (
    <>
      <ErrorBanner error={upload.error ?? removal.error} />
      <Row wrap>
        <Button
          label={t(template.letterheadKey ? 'letterhead.replace' : 'letterhead.choose')}
          icon={ImagePlus}
          variant="outline"
          isCompact
          isLoading={upload.isPending}
          onPress={() => upload.mutate()}
        />
        {template.letterheadKey && (
          <Button
            label={t('remove')}
            variant="dangerLink"
            isCompact
            isLoading={removal.isPending}
            onPress={confirmRemoval}
          />
        )}
      </Row>
    </>
  );
}
