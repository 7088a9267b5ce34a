import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mail from 'lucide-react-native/icons/mail';
import Mic from 'lucide-react-native/icons/mic';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import StickyNote from 'lucide-react-native/icons/sticky-note';

export const DOCUMENT_TYPE_ICONS = {
  fee_note: ReceiptText,
  attendance_note: ClipboardList,
  letter: FileText,
  brief: Scale,
  email: Mail,
  note: StickyNote,
};

export const DOCUMENT_TYPES = Object.keys(DOCUMENT_TYPE_ICONS);

export const CAPTURE_KIND_ICONS = { audio: Mic, photo: Camera, text: Keyboard };

export const CAPTURE_KINDS = Object.keys(CAPTURE_KIND_ICONS);

export const DRAFT_STATUS_TONES = {
  processing: 'warning',
  ready: 'accent',
  sent: 'success',
  failed: 'danger',
  archived: 'muted',
};
