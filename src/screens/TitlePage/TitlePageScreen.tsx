export function TitlePageScreen(): null {
  return null;
}
