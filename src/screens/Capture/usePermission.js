import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../../hooks/deviceStatus';

/** `requestAccess()` prompts if it can, and resolves with whether `name` is granted. */
export function usePermission(name) {
  const { permissions } = useServices();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);

  const requestAccess = useCallback(async () => {
    const isGranted = await permissions.requestPermission(name);
    setIsDenied(!isGranted);
    return isGranted;
  }, [name, permissions]);

  // The user may have granted it in the system settings.
  useEffect(() => {
    if (isDenied && isForeground) {
      permissions.checkPermission(name).then(isGranted => setIsDenied(!isGranted));
    }
  }, [isDenied, isForeground, name, permissions]);

  return { isDenied, requestAccess };
}
