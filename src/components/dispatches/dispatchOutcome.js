import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { isDispatchInProgress } from '../../hooks/useDispatches';

export const OUTCOME_APPEARANCES = {
  sending: { tone: 'accent', icon: Send },
  sent: { tone: 'success', icon: CircleCheck },
  partlySent: { tone: 'warning', icon: TriangleAlert },
  failed: { tone: 'danger', icon: CircleAlert },
  unconfirmed: { tone: 'warning', icon: TriangleAlert },
  shared: { tone: 'accent', icon: Share },
  shareCancelled: { tone: 'muted', icon: Share },
};

export const isSharedFile = dispatch => dispatch.recipients.length === 0;

/** Return a key of OUTCOME_APPEARANCES. */
export function getDispatchOutcome(dispatch) {
  if (isDispatchInProgress(dispatch)) {
    return 'sending';
  }
  if (dispatch.status === 'sent') {
    return dispatch.canRetry ? 'partlySent' : 'sent';
  }
  if (isSharedFile(dispatch)) {
    return dispatch.status === 'unconfirmed' ? 'shared' : 'shareCancelled';
  }
  return dispatch.status;
}
