import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/layout/Flex';

const PAUSE_BUTTON = { name: 'pause', icon: Pause, variant: 'neutral', handlerName: 'onPause' };
const STOP_BUTTON = { name: 'stop', icon: Square, variant: 'primary', handlerName: 'onStop' };
const defineStartButton = (name, variant) => ({ name, icon: Mic, variant, handlerName: 'onStart' });

const BUTTONS_BY_STATUS = {
  idle: [defineStartButton('record', 'danger')],
  starting: [PAUSE_BUTTON, STOP_BUTTON],
  recording: [PAUSE_BUTTON, STOP_BUTTON],
  paused: [defineStartButton('resume', 'danger'), STOP_BUTTON],
  stopped: [defineStartButton('addMore', 'outline')],
};

export function RecordingButtons({ status, ...handlers }) {
  const { t } = useTranslation('capture');
  return (
    <Row wrap>
      {BUTTONS_BY_STATUS[status].map(({ name, icon, variant, handlerName }) => (
        <Button
          key={name}
          label={t(`recorder.${name}`)}
          icon={icon}
          variant={variant}
          style={styles.button}
          onPress={handlers[handlerName]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%', minHeight: 56 } });
