/** A player that has finished can report a position slightly before the end. */
const END_TOLERANCE_SECONDS = 0.1;

/** A player reports NaN or 0 until it has read the file's header. */
export function toMilliseconds(seconds: number): number {
  return Number.isFinite(seconds) ? seconds * 1000 : 0;
}

export function hasReachedEnd(player: { currentTime: number; duration: number }): boolean {
  return player.currentTime >= player.duration - END_TOLERANCE_SECONDS;
}
