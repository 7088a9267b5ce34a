import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useItemDiscardConfirmation } from '../../components/outbox/useItemDiscardConfirmation';
import { CAPTURE_KIND_ICONS, CAPTURE_KINDS } from '../../constants/drafts';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { CaptureOptions } from './CaptureOptions';
import { DictatePanel } from './DictatePanel';
import { ExamplePhrases } from './ExamplePhrases';
import { PhotoPanel } from './PhotoPanel';
import { ResumedBanner } from './ResumedBanner';
import { SubmitFooter } from './SubmitFooter';
import { TypePanel } from './TypePanel';
import { useCaptureSession } from './useCaptureSession';

export function CaptureForm({ params }) {
  const { t } = useTranslation('capture');
  const session = useCaptureSession(params);
  const confirmDiscard = useItemDiscardConfirmation();
  // Actions in one scope run in sequence, so `isPending` lasts until all have finished.
  const pageAction = useDeviceAction({ scope: { id: 'capturePages' } });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { editor, item } = session;
  const isAppending = Boolean(params.appendToDraftId);
  const tabs = CAPTURE_KINDS.map(value => ({
    value,
    label: t(`tabs.${value}`),
    icon: CAPTURE_KIND_ICONS[value],
  }));

  async function trackSave(savePromise) {
    const [{ status }] = await Promise.allSettled([savePromise]);
    setHasSaveFailed(status === 'rejected');
  }

  return (
    <Screen
      title={t(isAppending ? 'appendTitle' : 'title')}
      subtitle={isAppending && t('appendSubtitle')}
      footer={
        <SubmitFooter
          session={session}
          hasSaveFailed={hasSaveFailed}
          disabled={pageAction.isPending}
        />
      }
    >
      <ScrollContent>
        <SegmentedControl options={tabs} value={item.kind} onChange={session.selectKind} />
        {editor.isResumed && item.capturedAt && (
          <ResumedBanner capturedAt={item.capturedAt} onStartNew={session.startNewItem} />
        )}
        {item.kind === 'audio' && (
          <DictatePanel
            key={item.id}
            item={item}
            recorder={session.recorder}
            onDiscard={async () =>
              (await confirmDiscard(item)) && trackSave(session.recorder.discardRecording())
            }
            onTypeInstead={() => session.selectKind('text')}
          />
        )}
        {item.kind === 'photo' && (
          <PhotoPanel editor={editor} item={item} pageAction={pageAction} />
        )}
        {item.kind === 'text' && (
          <TypePanel item={item} onChangeText={text => trackSave(editor.saveText(text))} />
        )}
        {!isAppending && (
          <CaptureOptions
            item={item}
            onChange={options => trackSave(session.saveOptions(options))}
          />
        )}
        {!isAppending && item.kind !== 'photo' && <ExamplePhrases kind={item.kind} />}
      </ScrollContent>
    </Screen>
  );
}
