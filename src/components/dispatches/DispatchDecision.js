import { useTranslation } from 'react-i18next';
import { resolveDispatch, retryDispatch } from '../../api/dispatches';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { Banner, BannerButton } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { getDispatchOutcome, OUTCOME_APPEARANCES } from './dispatchOutcome';

function ResolutionPrompt({ dispatch }) {
  const { t } = useTranslation('send');
  const { canEdit } = useWorkspace();
  const resolution = useWorkspaceMutation(resolveDispatch);
  const outcome = getDispatchOutcome(dispatch);
  if (!canEdit) {
    return null;
  }
  return (
    <>
      <Banner
        tone={OUTCOME_APPEARANCES[outcome].tone}
        title={t(`resolution.${outcome}.title`)}
        message={t(`resolution.${outcome}.message`)}
      >
        {[true, false].map(wasSent => (
          <Button
            key={wasSent}
            label={t(`resolution.${outcome}.${wasSent ? 'confirm' : 'deny'}`)}
            variant="neutral"
            isCompact
            disabled={resolution.isPending}
            onPress={() => resolution.mutate({ ...dispatch, wasSent })}
          />
        ))}
      </Banner>
      <ErrorBanner error={resolution.error} />
    </>
  );
}

function FailureNotice({ dispatch }) {
  const { t } = useTranslation('send');
  const { canEdit } = useWorkspace();
  const retry = useWorkspaceMutation(retryDispatch);
  return (
    <>
      <Banner tone="danger" message={dispatch.lastError}>
        {canEdit && dispatch.canRetry && (
          <BannerButton
            label={t('retry')}
            isLoading={retry.isPending}
            onPress={() => retry.mutate(dispatch)}
          />
        )}
      </Banner>
      <ErrorBanner error={retry.error} />
    </>
  );
}

/** What a person must decide about `dispatch`, if anything. */
export function DispatchDecision({ dispatch }) {
  if (dispatch.status === 'unconfirmed') {
    return <ResolutionPrompt dispatch={dispatch} />;
  }
  return dispatch.lastError ? <FailureNotice dispatch={dispatch} /> : null;
}
