import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePlatform } from '../platform';
import { useSetting } from '../settings';
import { themes } from './palettes';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { setColorScheme } = usePlatform();
  const [preference] = useSetting('theme');
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemThemeName : preference];
  const colorScheme = theme.isDark ? 'dark' : 'light';
  const forcedScheme = preference === 'system' ? null : colorScheme;

  useEffect(() => setColorScheme(forcedScheme), [setColorScheme, forcedScheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
