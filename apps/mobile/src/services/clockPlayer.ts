import type { TimerState } from '@chalkline/api';
import {
  getElapsedMs,
  getTimerStatus,
  getTrackDurationS,
  LEAD_IN_S,
  prependLeadIn,
  startTimer,
  type SoundSchedule,
} from '@chalkline/domain';
import type { AudioTrack, Services, TrackRequest } from './types';

const CHECK_INTERVAL_MS = 500;
const DRIFT_TOLERANCE_S = 0.2;
const MAX_SEEK_LATENCY_S = 1;
const PLAY_RETRY_DELAY_MS = 1_000;
const LOAD_RETRY_DELAY_MS = 10_000;

export interface ClockSound {
  /** Shown on the lock screen. */
  title: string;
  schedule: SoundSchedule;
}

/** Plays one clock's track, and keeps its position equal to the clock's elapsed time. */
export class ClockPlayer {
  private readonly services: Pick<Services, 'audio' | 'getNow'>;
  private readonly request: TrackRequest;
  private readonly durationS: number;
  private readonly onInterruptionChange: (isInterrupted: boolean) => void;
  private readonly interval: ReturnType<typeof setInterval>;
  private track: AudioTrack | undefined;
  private unsubscribe: (() => void) | undefined;
  private timerState: TimerState | undefined;
  private pendingPlayback: Promise<void> | undefined;
  private nextAttemptMs = 0;
  /** Added to each seek target, since the clock advances while the player seeks. */
  private seekLatencyS = 0;
  private isReleased = false;

  constructor(
    services: Pick<Services, 'audio' | 'getNow'>,
    { title, schedule }: ClockSound,
    onInterruptionChange: (isInterrupted: boolean) => void,
  ) {
    this.services = services;
    this.request = { ...schedule, title, beeps: prependLeadIn(schedule.beeps) };
    this.durationS = getTrackDurationS(this.request.beeps);
    this.onInterruptionChange = onInterruptionChange;
    this.interval = setInterval(() => this.alignTrack(), CHECK_INTERVAL_MS);
  }

  /**
   * Plays from `elapsedMs` and returns the running timer that matches the playback, or null if the
   * player was released meanwhile. When playback fails, the timer starts without it.
   */
  async play(elapsedMs: number): Promise<TimerState | null> {
    await this.pendingPlayback;
    const positionS = elapsedMs / 1000 + LEAD_IN_S;
    if (positionS < this.durationS) await this.startPlayback(() => positionS);
    if (this.isReleased) return null;
    const playedS = this.track?.isPlaying() ? this.track.getPositionS() : positionS;
    this.timerState = startTimer(this.services.getNow() - (playedS - LEAD_IN_S) * 1000);
    return this.timerState;
  }

  follow(timerState: TimerState): void {
    this.timerState = timerState;
    this.alignTrack();
  }

  release(): void {
    this.isReleased = true;
    clearInterval(this.interval);
    this.releaseTrack();
  }

  private releaseTrack(): void {
    this.unsubscribe?.();
    this.track?.release();
    this.unsubscribe = undefined;
    this.track = undefined;
    this.onInterruptionChange(false);
  }

  private getExpectedPositionS(): number {
    const elapsedMs = this.timerState ? getElapsedMs(this.timerState, this.services.getNow()) : 0;
    return Math.max(0, elapsedMs / 1000 + LEAD_IN_S);
  }

  /** Runs on the player's events too, because a locked Android phone stops JavaScript timers. */
  private alignTrack(): void {
    if (this.isReleased || this.pendingPlayback || !this.timerState) return;
    const { track } = this;
    if (getTimerStatus(this.timerState) !== 'running') {
      if (track?.isPlaying()) track.pause();
      this.onInterruptionChange(false);
      return;
    }
    const expectedS = this.getExpectedPositionS();
    if (expectedS >= this.durationS) {
      this.releaseTrack();
      return;
    }
    const isAligned =
      track?.isPlaying() && Math.abs(track.getPositionS() - expectedS) <= DRIFT_TOLERANCE_S;
    // A player that is slightly ahead of the clock stops before the clock reaches the track's end.
    const hasEnded = expectedS >= this.durationS - 2 * DRIFT_TOLERANCE_S;
    if (isAligned) this.onInterruptionChange(false);
    else if (!hasEnded && this.services.getNow() >= this.nextAttemptMs) void this.rejoinClock();
  }

  private async rejoinClock(): Promise<void> {
    await this.startPlayback(() => this.getExpectedPositionS() + this.seekLatencyS);
    if (!this.track?.isPlaying()) return;
    const lagS = this.getExpectedPositionS() - this.track.getPositionS();
    if (Math.abs(lagS) > MAX_SEEK_LATENCY_S) return;
    this.seekLatencyS = Math.min(MAX_SEEK_LATENCY_S, Math.max(0, this.seekLatencyS + lagS));
  }

  /** Never rejects: a failure is reported as an interruption, and `alignTrack` retries. */
  private startPlayback(getPositionS: () => number): Promise<void> {
    this.pendingPlayback = this.loadTrack()
      .then(() => this.track?.playFrom(getPositionS()))
      .then(
        () => false,
        () => true,
      )
      .then((hasFailed) => {
        this.pendingPlayback = undefined;
        this.nextAttemptMs =
          this.services.getNow() + (this.track ? PLAY_RETRY_DELAY_MS : LOAD_RETRY_DELAY_MS);
        if (!this.isReleased) this.onInterruptionChange(hasFailed);
      });
    return this.pendingPlayback;
  }

  private async loadTrack(): Promise<void> {
    if (this.track || this.isReleased) return;
    const track = await this.services.audio.loadTrack(this.request);
    if (this.isReleased) {
      track.release();
      return;
    }
    this.track = track;
    this.unsubscribe = track.subscribe(() => this.alignTrack());
  }
}
