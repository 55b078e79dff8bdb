import { Platform } from 'react-native';

export const setAudioModeAsync = jest.fn(async () => {});

/** Every playlist made so far, the latest last. */
export const playlists = [];

/**
 * Stands in for the native playlist. `api` is what the app sees, and reports as AudioPlaylist.swift and
 * AudioPlaylist.kt do; the other methods are for a test to play the phone's part.
 */
class NativePlaylist {
  listeners = new Set();
  status = {
    currentIndex: 0,
    currentTime: 0,
    duration: 0,
    playing: false,
    isLoaded: false,
    isBuffering: true,
  };
  playsWhenReady = false;

  constructor({ sources }) {
    this.sources = sources;
    const command = (effect = () => {}) =>
      jest.fn((...args) => {
        if (this.released) throw new Error('The playlist was used after its release');
        return effect(...args);
      });
    this.api = {
      currentStatus: this.status,
      playbackRate: 1,
      loop: 'none',
      play: command(() => this.setPlaying(true)),
      pause: command(() => this.setPlaying(false)),
      skipTo: command((index) => this.turnTo(index)),
      seekTo: command(async (currentTime) => this.report({ currentTime })),
      setActiveForLockScreen: command((_active, metadata) => (this.lockScreen = metadata)),
      updateLockScreenMetadata: command((metadata) => (this.lockScreen &&= metadata)),
      clearLockScreenControls: command(() => (this.lockScreen = undefined)),
      destroy: command(),
      release: command(() => (this.released = true)),
      addListener: (_event, listener) => {
        this.listeners.add(listener);
        return { remove: () => this.listeners.delete(listener) };
      },
    };
  }

  /** Events reach JavaScript later than the change that caused them. */
  report(changes, didJustFinish = false) {
    const event = { ...Object.assign(this.status, changes), didJustFinish };
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(event)));
  }

  setPlaying(wanted) {
    this.playsWhenReady = wanted;
    this.report({ playing: wanted && this.status.isLoaded });
  }

  turnTo(currentIndex) {
    this.report({ currentIndex, currentTime: 0, playing: false, isLoaded: false, isBuffering: true });
  }

  finishLoading() {
    this.report({ isLoaded: true, isBuffering: false, playing: this.playsWhenReady });
  }

  playUpTo(currentTime) {
    this.finishLoading();
    if (this.playsWhenReady) this.report({ currentTime });
  }

  /** While it waits for data, Android still says that it plays, and iOS that it is loaded. */
  runDryAt(currentTime) {
    const android = Platform.OS === 'android';
    this.report({ currentTime, isBuffering: true, playing: android, isLoaded: !android });
  }

  /** ExoPlayer goes idle on the take that failed; AVQueuePlayer drops it and tries the next. */
  fail() {
    if (Platform.OS === 'android') this.report({ playing: false, isLoaded: false, isBuffering: false });
    else this.turnTo(Math.min(this.status.currentIndex + 1, this.sources.length - 1));
  }
}

export const createAudioPlaylist = jest.fn((options) => {
  playlists.push(new NativePlaylist(options));
  return playlists.at(-1).api;
});
