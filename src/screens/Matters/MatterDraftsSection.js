import { useTranslation } from 'react-i18next';
import { listDrafts } from '../../api/drafts';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { DraftCard } from '../../components/drafts/DraftCard';
import { DOCUMENT_TYPE_ICONS, DOCUMENT_TYPES } from '../../constants/drafts';
import { usePagedQuery } from '../../hooks/workspaceQueries';

const SECTIONS = {
  documents: {
    icon: DOCUMENT_TYPE_ICONS.letter,
    types: DOCUMENT_TYPES.filter(type => type !== 'note'),
  },
  notes: { icon: DOCUMENT_TYPE_ICONS.note, types: ['note'] },
};

const renderDraft = ({ item }) => <DraftCard draft={item} />;

/** `name` is a key of SECTIONS. */
export function MatterDraftsSection({ name, matter, header }) {
  const { t } = useTranslation('matters');
  const { icon, types } = SECTIONS[name];
  const query = usePagedQuery('drafts', listDrafts, { matterId: matter.id, type: types });
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderDraft}
      emptyState={
        <EmptyState
          icon={icon}
          title={t(`detail.empty.${name}.title`)}
          hint={t(`detail.empty.${name}.hint`)}
        />
      }
    />
  );
}
