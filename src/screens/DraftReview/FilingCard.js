import Folder from 'lucide-react-native/icons/folder';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { MatterPicker } from '../../components/matters/MatterPicker';
import { useDocument } from './document/DocumentContext';

/** The draft's matter and file name. An editor can press it to file the draft elsewhere. */
export function FilingCard({ commands }) {
  const { t } = useTranslation('review');
  const { draft, isEditable } = useDocument();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectMatter(matter) {
    setIsPickerOpen(false);
    if (matter.id !== draft.matterId) {
      commands.fileDraft(matter.id);
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={draft.matter ? Folder : FolderSearch}
          tone={draft.matter ? 'accent' : 'warning'}
          title={draft.matter?.title ?? t(isEditable ? 'filing.choose' : 'unfiled')}
          description={draft.fileName}
          numberOfLines={2}
          accessibilityHint={isEditable ? t('filing.hint') : undefined}
          onPress={isEditable ? () => setIsPickerOpen(true) : undefined}
        />
      </RowGroup>
      {isPickerOpen && (
        <MatterPicker
          selectedId={draft.matterId}
          suggestedIds={draft.candidateMatters.map(matter => matter.id)}
          canCreate
          onSelect={selectMatter}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
