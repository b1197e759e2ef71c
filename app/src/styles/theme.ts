import { useColorScheme } from 'react-native';

const light = {
  ground: '#F1F3F5',
  surface: '#FFFFFF',
  pressed: '#E6EAEE',
  hairline: '#D3D9DF',
  outline: '#76828E',
  ink: '#1B2229',
  muted: '#535F6B',
  mutedTint: '#E6EAEE',
  accent: '#A63D24',
  accentTint: '#F9E9E3',
  onAccent: '#FFFFFF',
  danger: '#B01E30',
  dangerTint: '#FCE8EA',
  info: '#1F5686',
  infoTint: '#E2EEF8',
  warning: '#755000',
  warningTint: '#FBF0D2',
  success: '#1F6140',
  successTint: '#E0F1E7',
  scrim: 'rgba(18, 22, 26, 0.55)',
};
export type Colors = typeof light;
export type ColorName = keyof Colors;
/** A colour that has a tint to stand on. */
export type Tone = 'muted' | 'accent' | 'danger' | 'info' | 'warning' | 'success';

const dark: Colors = {
  ground: '#12161A',
  surface: '#1B2127',
  pressed: '#272F37',
  hairline: '#323B44',
  outline: '#7F8C99',
  ink: '#E9EDF1',
  muted: '#A3AFBB',
  mutedTint: '#272F37',
  accent: '#F09A80',
  accentTint: '#38241E',
  onAccent: '#24100A',
  danger: '#FF9AA3',
  dangerTint: '#3C1F24',
  info: '#97C6F0',
  infoTint: '#1B2F41',
  warning: '#EBC773',
  warningTint: '#372E15',
  success: '#8FD3AE',
  successTint: '#1A3327',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}
