import { useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { CaptureBlocked } from './CaptureBlocked';
import { CaptureForm } from './CaptureForm';

export default function CaptureScreen({ route: { params = {} } }) {
  const { hasEntitlement } = useWorkspace().workspace;
  // A trial that ends during a dictation must not stop the recording.
  const [hadEntitlement] = useState(hasEntitlement);
  return hadEntitlement || hasEntitlement ? <CaptureForm params={params} /> : <CaptureBlocked />;
}
