import {
  createAudioPlaylist,
  type AudioMetadata,
  type AudioPlaylist,
  type AudioPlaylistStatus,
} from 'expo-audio';
import { Platform } from 'react-native';
import { shallow } from 'zustand/shallow';
import { conditionOf } from './playlistCondition';

const IOS = Platform.OS === 'ios';
/** Often enough to turn an A-B loop on time. */
const STATUS_EVERY_MS = 100;

export interface Spot {
  index: number;
  atSec: number;
}

export interface DeckSettings {
  rate: number;
  repeats: boolean;
  lockScreen: AudioMetadata;
}

export interface DeckListener {
  onMove(spot: Spot, durationSec: number): void;
  /** Also for what the lock screen, a headset or a call did. */
  onPhase(phase: 'playing' | 'paused'): void;
  onFinish(): void;
  /** There should be sound and there is none. */
  onTrouble(): void;
  /** iOS drops a take that fails to load, and goes on to the next. */
  onPassOver(index: number): void;
}

/** One native playlist. It advances and serves the lock screen by itself; after a fault it is replaced. */
export class Deck {
  troubled = false;
  private readonly playlist: AudioPlaylist;
  private subscription?: { remove(): void };
  private settings?: DeckSettings;
  private wanted = true;
  /** A browser never reports a preloaded take as loaded, so its pause would pass for a fault. */
  private soundsUnloaded = false;
  private awaitsLoad = false;
  private seeks = 0;
  private stallTimer?: ReturnType<typeof setTimeout>;

  constructor(
    sources: string[],
    private spot: Spot,
    private readonly patienceMs: number,
    private readonly listener: DeckListener,
  ) {
    this.playlist = createAudioPlaylist({ sources, updateInterval: STATUS_EVERY_MS });
  }

  start(): void {
    const { index, atSec } = this.spot;
    if (index > 0) this.playlist.skipTo(index);
    // iOS can seek only in a take that has loaded.
    this.awaitsLoad = IOS && atSec > 0;
    if (atSec > 0) void this.seekTo(atSec);
    this.play();
    this.subscription = this.playlist.addListener('playlistStatusUpdate', (status) => this.receive(status));
  }

  apply(next: DeckSettings): void {
    const before = this.settings;
    this.settings = next;
    if (next.rate !== before?.rate) this.playlist.playbackRate = next.rate;
    if (next.repeats !== before?.repeats) this.playlist.loop = next.repeats ? 'single' : 'none';
    if (!before)
      this.playlist.setActiveForLockScreen(true, next.lockScreen, {
        showNextTrack: true,
        showPreviousTrack: true,
      });
    else if (!shallow(next.lockScreen, before.lockScreen))
      this.playlist.updateLockScreenMetadata(next.lockScreen);
  }

  play(): void {
    this.soundsUnloaded = false;
    this.expectSound(true);
    if (!this.awaitsLoad) this.playlist.play();
  }

  pause(): void {
    this.expectSound(false);
    this.playlist.pause();
  }

  skipTo(index: number): void {
    this.spot = { index, atSec: 0 };
    this.awaitsLoad = false;
    this.playlist.skipTo(index);
  }

  async seekTo(atSec: number): Promise<void> {
    this.spot = { ...this.spot, atSec };
    if (this.awaitsLoad) return;
    this.seeks++;
    await this.playlist.seekTo(atSec).finally(() => this.seeks--);
  }

  silence(): void {
    this.subscription?.remove();
    this.pause();
  }

  release(): void {
    this.silence();
    this.playlist.clearLockScreenControls();
    this.playlist.destroy();
    this.playlist.release();
  }

  private expectSound(wanted: boolean): void {
    this.wanted = wanted;
    clearTimeout(this.stallTimer);
    if (wanted) this.stallTimer = setTimeout(() => this.checkStall(), this.patienceMs);
  }

  private checkStall(): void {
    const before = this.spot;
    this.read(this.playlist.currentStatus);
    if (this.wanted && this.spot === before) this.fail();
  }

  private fail(): void {
    if (this.troubled) return;
    this.troubled = true;
    if (this.wanted) this.listener.onTrouble();
  }

  private receive(status: AudioPlaylistStatus): void {
    if (status.didJustFinish) return this.listener.onFinish();
    // An event may be older than our last command, so anything unexpected is checked against the present.
    const expected = this.wanted && status.playing && status.currentIndex === this.spot.index;
    this.read(expected ? status : this.playlist.currentStatus);
  }

  private read(status: AudioPlaylistStatus): void {
    if (this.awaitsLoad) return this.startOnceLoaded(status);
    if (this.seeks > 0) return;
    if (status.currentIndex !== this.spot.index) {
      // With no signal iOS runs through the whole queue, so the spot stays put until a take has loaded.
      if (IOS && !status.isLoaded) return;
      this.enter(status);
    }

    const condition = this.soundsUnloaded && !status.playing ? 'paused' : conditionOf(status);
    if (condition === 'failed') return this.fail();
    const moved = Math.abs(status.currentTime - this.spot.atSec) > 0.01;
    if (condition === 'loading' || (condition === 'playing' && !moved)) return;
    if (condition === 'playing') {
      this.troubled = false;
      this.soundsUnloaded = Platform.OS === 'web' && !status.isLoaded;
    }
    this.expectSound(condition === 'playing');
    this.listener.onPhase(condition);
    if (moved) this.moveTo({ index: status.currentIndex, atSec: status.currentTime }, status.duration);
  }

  private startOnceLoaded({ isLoaded, currentIndex }: AudioPlaylistStatus): void {
    if (!isLoaded || currentIndex !== this.spot.index) return;
    this.awaitsLoad = false;
    void this.seekTo(this.spot.atSec).then(() => this.wanted && this.play());
  }

  private enter({ currentIndex, duration }: AudioPlaylistStatus): void {
    const firstUnheard = this.spot.index + Number(this.spot.atSec > 0);
    if (IOS && this.wanted)
      for (let index = firstUnheard; index < currentIndex; index++) this.listener.onPassOver(index);
    this.soundsUnloaded = false;
    this.moveTo({ index: currentIndex, atSec: 0 }, duration);
  }

  private moveTo(spot: Spot, durationSec: number): void {
    this.spot = spot;
    this.listener.onMove(spot, durationSec);
  }
}
