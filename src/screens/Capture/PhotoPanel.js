import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { MAX_PAGE_COUNT } from '../../constants/captures';
import { useServices } from '../../context/ServicesContext';
import { PageRow } from './PageRow';
import { PanelCard } from './PanelCard';
import { PermissionCard } from './PermissionCard';
import { useMediaUris } from './useMediaUris';
import { usePermission } from './usePermission';

/** `pageAction` is a useDeviceAction result. The screen holds it, so that Submit waits for the pages. */
export function PhotoPanel({ editor, item, pageAction: { runAction, isPending, error } }) {
  const { t } = useTranslation('capture');
  const { photos } = useServices();
  const { isDenied, requestAccess } = usePermission('camera');
  const uris = useMediaUris(item);
  const pageCount = item.media.length;
  const remainingCount = MAX_PAGE_COUNT - pageCount;

  async function takePhoto() {
    if (await requestAccess()) {
      await editor.addPages(await photos.takePhoto());
    }
  }

  const pickPhotos = async () => editor.addPages(await photos.pickPhotos(remainingCount));

  return (
    <>
      {isDenied && <PermissionCard name="camera" />}
      <PanelCard
        icon={Camera}
        title={t('photo.title')}
        hint={t(pageCount > 0 ? 'photo.pageCount' : 'photo.hint', {
          count: pageCount,
          maxCount: MAX_PAGE_COUNT,
        })}
      >
        {item.media.map((page, index) => (
          <PageRow
            key={page.fileName}
            uri={uris?.[page.fileName]}
            index={index}
            isLast={index === pageCount - 1}
            onMove={newIndex => runAction(() => editor.movePage(index, newIndex))}
            onRemove={() => runAction(() => editor.removePage(page))}
          />
        ))}
        {error && <Banner tone="danger" message={t('photo.failed')} />}
        {remainingCount > 0 && !isDenied && (
          <Button
            label={t('photo.take')}
            icon={Camera}
            isLoading={isPending}
            onPress={() => runAction(takePhoto)}
          />
        )}
        {remainingCount > 0 && (
          <Button
            label={t('photo.choose')}
            icon={Images}
            variant="neutral"
            disabled={isPending}
            onPress={() => runAction(pickPhotos)}
          />
        )}
      </PanelCard>
    </>
  );
}
