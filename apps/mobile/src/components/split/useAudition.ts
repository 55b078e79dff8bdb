import type { TimeRange } from '@roomtone/core';
import { useAudioPlayer } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';
import { enterPlaybackMode } from '@/services/audioMode';
import { pause } from '@/services/listening/playback';
import { showToast } from '@/stores/toastStore';

/** Plays stretches of the recording being cut. The playhead has its own store, so a tick redraws only it. */
export function useAudition(streamUrl: string) {
  const player = useAudioPlayer(streamUrl, { updateInterval: 100 });
  const [playhead] = useState(() => createStore(() => ({ atSec: 0, playing: false })));
  const stopAtSec = useRef(Infinity);

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ currentTime, playing, error }) => {
      if (error) showToast('The recording could not be played. Check your connection.', { tone: 'bad' });
      const done = playing && currentTime >= stopAtSec.current;
      playhead.setState(playing ? { atSec: currentTime, playing: !done } : { playing });
      if (done) player.pause();
    });
    return () => subscription.remove();
  }, [player, playhead]);

  async function moveTo(atSec: number) {
    stopAtSec.current = Infinity;
    playhead.setState({ atSec });
    await player.seekTo(atSec, 0, 0);
  }

  async function play({ startSec, endSec }: TimeRange) {
    pause();
    await Promise.all([enterPlaybackMode(), moveTo(startSec)]);
    stopAtSec.current = endSec;
    player.play();
  }

  return { playhead, moveTo, play, stop: () => player.pause() };
}

export type Audition = ReturnType<typeof useAudition>;
