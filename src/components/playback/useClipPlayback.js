import { useEffect, useState } from 'react';
import { useIsScreenFocused } from '../../context/ScreenFocusContext';
import { useServices } from '../../context/ServicesContext';
import { ClipPlayback } from './ClipPlayback';

export function useClipPlayback() {
  const { player } = useServices();
  const [playback] = useState(() => new ClipPlayback(player));
  const isScreenFocused = useIsScreenFocused();
  // The next screen may record, after which iOS plays only a file that is loaded again.
  useEffect(
    () => () => {
      player.stopPlayback();
    },
    [isScreenFocused, player],
  );
  return playback;
}
