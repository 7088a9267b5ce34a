import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { buildDraftFilePath } from '../../api/dispatches';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Column } from '../../components/layout/Flex';
import { ROUTE_NAMES } from '../../constants/routeNames';

const CHANNEL_ICONS = { pdf: FileText, docx: FilePen, email: Mail };

export function FormatSection({ draftId, fileName, channel, onChange }) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const options = Object.entries(CHANNEL_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`channels.${value}.label`),
  }));

  function openPreview() {
    navigation.navigate(ROUTE_NAMES.pdfPreview, {
      path: buildDraftFilePath(draftId, 'pdf'),
      fileName: `${fileName}.pdf`,
    });
  }

  return (
    <Column>
      <SegmentedControl options={options} value={channel} onChange={onChange} />
      <RowGroup>
        {channel === 'email' ? (
          <ListRow
            icon={Mail}
            title={t('channels.email.title')}
            description={t('channels.email.hint')}
          />
        ) : (
          <ListRow
            icon={Paperclip}
            title={`${fileName}.${channel}`}
            description={t(`channels.${channel}.hint`)}
            numberOfLines={2}
            accessory={
              <Button label={t('preview')} variant="neutral" isCompact onPress={openPreview} />
            }
          />
        )}
      </RowGroup>
    </Column>
  );
}
