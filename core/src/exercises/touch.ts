/** The least touch area, in dp, for one of so many answers: small children need more room than the usual 48. */
export function leastTouchSize(level: number, answers: number) {
  if (answers > 6 || level > 8) {
    return 48;
  }
  return level <= 4 ? 96 : 56;
}
