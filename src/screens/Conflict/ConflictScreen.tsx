export function ConflictScreen(): null {
  return null;
}
