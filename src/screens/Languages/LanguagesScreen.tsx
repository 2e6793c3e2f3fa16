export function LanguagesScreen(): null {
  return null;
}
