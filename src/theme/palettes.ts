export type ThemeName = 'dark' | 'light' | 'sepia';

interface Palette {
  background: string;
  card: string;
  page: string;
  field: string;
  divider: string;
  text: string;
  mutedText: string;
  accent: string;
  onAccent: string;
  success: string;
  danger: string;
  warning: string;
}

export interface Colors extends Palette {
  /** Background of a selected surface. */
  accentTint: string;
  successTint: string;
  dangerTint: string;
  warningTint: string;
}

export type ColorName = keyof Colors;

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Colors;
}

/** 13% opacity, as the alpha byte of a hexadecimal colour. */
const TINT_ALPHA = '21';

/** The dark `warning` of a light theme would give a grey-brown tint. */
const WARNING_TINT_COLOR = '#FF9F0A';

/** Returns `color` (`#RRGGBB`) at the opacity of a selected surface. */
export function getTint(color: string): string {
  return `${color}${TINT_ALPHA}`;
}

function createTheme(name: ThemeName, palette: Palette): Theme {
  return {
    name,
    isDark: name === 'dark',
    colors: {
      ...palette,
      accentTint: getTint(palette.accent),
      successTint: getTint(palette.success),
      dangerTint: getTint(palette.danger),
      warningTint: getTint(WARNING_TINT_COLOR),
    },
  };
}

export const themes: Record<ThemeName, Theme> = {
  dark: createTheme('dark', {
    background: '#000000',
    card: '#141414',
    page: '#0A0A0A',
    field: '#1C1C1E',
    divider: '#2C2C2E',
    text: '#F5F5F7',
    mutedText: '#98989F',
    accent: '#30D158',
    onAccent: '#03210C',
    success: '#30D158',
    danger: '#FF6961',
    warning: '#FF9F0A',
  }),
  light: createTheme('light', {
    background: '#F5F5F7',
    card: '#FFFFFF',
    page: '#FFFFFF',
    field: '#E8E8ED',
    divider: '#DCDCE1',
    text: '#1C1C1E',
    mutedText: '#636366',
    accent: '#127132',
    onAccent: '#FFFFFF',
    success: '#127132',
    danger: '#C4271D',
    warning: '#945200',
  }),
  sepia: createTheme('sepia', {
    background: '#F4EFE6',
    card: '#FBF7EF',
    page: '#FBF7EF',
    field: '#E7DCCA',
    divider: '#DDD0BF',
    text: '#2B2118',
    mutedText: '#6C5A49',
    accent: '#9E4527',
    onAccent: '#FFFFFF',
    success: '#38652B',
    danger: '#A5342C',
    warning: '#80540F',
  }),
};
