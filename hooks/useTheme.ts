import { createContext, use } from 'react';
import { lightColors, type Colors } from '@/constants/theme';

export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useIsDark(): boolean {
  return useColors() !== lightColors;
}

/** Returns a hook that gives the style sheet for the current palette, built once per palette. */
export function createStylesHook<Styles>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByPalette.get(colors) ?? buildStyles(colors);
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
