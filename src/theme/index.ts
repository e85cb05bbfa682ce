import { createContext, useContext } from 'react';
import fontFamilies from './fontFamilies.json';
import palettes from './palettes.json';

export { fontFamilies, palettes };

export type ColorScheme = keyof typeof palettes;
export type Palette = typeof palettes.light;
export type ColorName = keyof Palette;

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.16)' },
};

export const layout = {
  gutter: 16,
  /** From this window width, the tab bar becomes a rail on the left. */
  wideBreakpoint: 768,
  tabBarHeight: 70,
  tabRailWidth: 84,
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The current colours, for props that take no class name, such as an SVG fill. */
export function usePalette(): Palette {
  return palettes[useContext(ColorSchemeContext)];
}
