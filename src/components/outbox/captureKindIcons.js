import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';

export const CAPTURE_KIND_ICONS = { audio: Mic, photo: Camera, text: Keyboard };
