export function BeatBoardScreen(): null {
  return null;
}
