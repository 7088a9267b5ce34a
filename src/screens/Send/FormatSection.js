import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { buildDraftFilePath } from '../../api/dispatches';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Column, Row } from '../../components/layout/Flex';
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
    <Column gap="sm">
      <SegmentedControl options={options} value={channel} onChange={onChange} />
      <Row gap="md">
        <Column fill>
          <ThemedText variant="small" color="muted">
            {t(`channels.${channel}.hint`)}
          </ThemedText>
        </Column>
        {channel !== 'email' && (
          <Button
            label={t('preview.open')}
            icon={Eye}
            variant="neutral"
            isCompact
            onPress={openPreview}
          />
        )}
      </Row>
    </Column>
  );
}
