import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useObservableValue } from '../../hooks/useObservableValue';
import { getDurationMs, hasContent } from '../../services/outbox/itemContent';
import { PanelCard } from './PanelCard';
import { PermissionCard } from './PermissionCard';
import { RecordingButtons } from './RecordingButtons';
import { RecordingMeter } from './RecordingMeter';
import { SavedRecording } from './SavedRecording';
import { usePermission } from './usePermission';
import { useStopConfirmation } from './useStopConfirmation';

function RecorderCard({ item, recorder, onStart, onDiscard }) {
  const { t } = useTranslation('capture');
  const state = useObservableValue(recorder.state);
  const isMicrophoneOpen = state.status === 'starting' || state.status === 'recording';
  const status = isMicrophoneOpen || hasContent(item) ? state.status : 'idle';
  const notice = state.notice && t(`recorder.notices.${state.notice}`);
  useAnnouncement(notice);
  useStopConfirmation(recorder);

  return (
    <PanelCard
      icon={Mic}
      tone={status === 'recording' ? 'danger' : 'accent'}
      title={t(`recorder.titles.${status}`)}
      hint={t(`recorder.hints.${status}`)}
    >
      <RecordingMeter
        metering={recorder.metering}
        status={status}
        savedDurationMs={getDurationMs(item)}
      />
      <RecordingButtons
        status={status}
        onStart={onStart}
        onPause={() => recorder.pauseRecording()}
        onStop={() => recorder.stopRecording()}
      />
      {notice && <Banner tone="warning" message={notice} />}
      {!isMicrophoneOpen && hasContent(item) && (
        <SavedRecording item={item} onDiscard={onDiscard} />
      )}
    </PanelCard>
  );
}

export function DictatePanel({ item, recorder, onDiscard, onTypeInstead }) {
  const { t } = useTranslation('capture');
  const { isDenied, requestAccess } = usePermission('microphone');

  useEffect(() => {
    requestAccess();
  }, [requestAccess]);

  // The microphone is never left open behind another tab or screen.
  useEffect(
    () => () => {
      recorder.pauseRecording();
    },
    [recorder],
  );

  async function startRecording() {
    if (await requestAccess()) {
      await recorder.startRecording();
    }
  }

  return isDenied ? (
    <PermissionCard name="microphone">
      <Button label={t('permission.typeInstead')} variant="neutral" onPress={onTypeInstead} />
      {hasContent(item) && <SavedRecording item={item} onDiscard={onDiscard} />}
    </PermissionCard>
  ) : (
    <RecorderCard item={item} recorder={recorder} onStart={startRecording} onDiscard={onDiscard} />
  );
}
