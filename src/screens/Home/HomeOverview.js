import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFormModal } from '../../components/actions/ActionFormModal';
import { ActionRow } from '../../components/actions/ActionRow';
import { EmptyState } from '../../components/common/EmptyState';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { DraftCard } from '../../components/drafts/DraftCard';
import { Column } from '../../components/layout/Flex';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { SetupLinks } from './SetupLinks';

/** Renders nothing for an empty `page`. "See all" appears when there is a next page. */
function Section({ title, page, routeName, routeParams, children }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  if (page.items.length === 0) {
    return null;
  }
  const openList = () => navigation.navigate(routeName, routeParams);
  return (
    <Column gap="sm" role="region" aria-label={title}>
      <SectionHeading
        title={title}
        linkLabel={t('seeAll')}
        onLinkPress={page.nextCursor && openList}
      />
      {children}
    </Column>
  );
}

export function HomeOverview({ drafts, dueActions }) {
  const { t } = useTranslation('home');
  const { canEdit, isOwner } = useWorkspace();
  const [editedAction, setEditedAction] = useState(null);
  const hasDrafts = Object.values(drafts).some(page => page.items.length > 0);

  return (
    <>
      {Object.entries(dueActions).map(([period, page]) => (
        <Section
          key={period}
          title={t(`dueActions.${period}`)}
          page={page}
          routeName={ROUTE_NAMES.notes}
          routeParams={{ tab: 'actions', matter: null }}
        >
          <RowGroup>
            {page.items.map(action => (
              <ActionRow key={action.id} action={action} onEdit={setEditedAction} showsMatter />
            ))}
          </RowGroup>
        </Section>
      ))}
      {Object.entries(drafts).map(([status, page]) => (
        <Section
          key={status}
          title={t(`draftStatuses.${status}`)}
          page={page}
          routeName={ROUTE_NAMES.drafts}
          routeParams={{ status, type: null }}
        >
          <Column>
            {page.items.map(draft => (
              <DraftCard key={draft.id} draft={draft} />
            ))}
          </Column>
        </Section>
      ))}
      {!hasDrafts && (
        <EmptyState
          icon={Files}
          title={t(canEdit ? 'empty.title' : 'empty.viewerTitle')}
          hint={t(canEdit ? 'empty.hint' : 'empty.viewerHint')}
        />
      )}
      {!hasDrafts && isOwner && <SetupLinks />}
      {editedAction && (
        <ActionFormModal action={editedAction} onClose={() => setEditedAction(null)} />
      )}
    </>
  );
}
