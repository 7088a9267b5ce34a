import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFormDialog } from '../../components/actions/ActionFormDialog';
import { ActionRow } from '../../components/actions/ActionRow';
import { EmptyState } from '../../components/common/EmptyState';
import { SectionHeading } from '../../components/common/SectionHeading';
import { DraftCard } from '../../components/drafts/DraftCard';
import { Column } from '../../components/layout/Flex';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';

/** Renders nothing for an empty `page`. "See all" appears when there is a next page. */
function Section({ title, page, routeName, routeParams, renderItem }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  if (page.items.length === 0) {
    return null;
  }
  const openList = () => navigation.navigate(routeName, routeParams);
  return (
    <Column role="region" aria-label={title}>
      <SectionHeading
        title={title}
        linkLabel={t('seeAll')}
        onLinkPress={page.nextCursor && openList}
      />
      {page.items.map(renderItem)}
    </Column>
  );
}

export function HomeOverview({ drafts, dueActions }) {
  const { t } = useTranslation('home');
  const { canEdit } = useWorkspace();
  const [editedAction, setEditedAction] = useState(null);
  const hasDrafts = Object.values(drafts).some(page => page.items.length > 0);

  const renderDraftSection = status => (
    <Section
      title={t(`draftStatuses.${status}`)}
      page={drafts[status]}
      routeName={ROUTE_NAMES.drafts}
      routeParams={{ status, type: null }}
      renderItem={draft => <DraftCard key={draft.id} draft={draft} />}
    />
  );

  return (
    <>
      {renderDraftSection('processing')}
      {renderDraftSection('failed')}
      {renderDraftSection('ready')}
      <Section
        title={t('dueThisWeek')}
        page={dueActions}
        routeName={ROUTE_NAMES.notes}
        routeParams={{ tab: 'actions', matter: null }}
        renderItem={action => (
          <ActionRow key={action.id} action={action} onEdit={setEditedAction} showsMatter />
        )}
      />
      {renderDraftSection('sent')}
      {!hasDrafts && (
        <EmptyState
          icon={Files}
          title={t(canEdit ? 'empty.title' : 'empty.viewerTitle')}
          hint={t(canEdit ? 'empty.hint' : 'empty.viewerHint')}
        />
      )}
      {editedAction && (
        <ActionFormDialog action={editedAction} onClose={() => setEditedAction(null)} />
      )}
    </>
  );
}
