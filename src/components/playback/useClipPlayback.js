import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { ClipPlayback } from './ClipPlayback';

export function useClipPlayback() {
  const { player } = useServices();
  const [playback] = useState(() => new ClipPlayback(player));
  return playback;
}
