import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;
const MAX_FIXED_AREA_FONT_SCALE = 1.35;
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.2, figure: 1.2, title: 1.35, header: 1.7 };
// The window width at which the longest cell labels just fit at a font scale of 1.
const MIN_CELL_WINDOW_WIDTH = 300;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the font scale of an area that does not scroll, so that it leaves room for the body. */
export function FixedAreaFontScale({ children }) {
  return <MaxFontScaleContext value={MAX_FIXED_AREA_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Restores the full font scale, for a scrolling area that a fixed one renders in a Modal. */
export function FullFontScale({ children }) {
  return <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Returns the `maxFontSizeMultiplier` of the text variant `variant`. */
export function useMaxFontScale(variant) {
  const areaLimit = useContext(MaxFontScaleContext);
  return Math.min(areaLimit, MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE);
}

/** Returns the `maxFontSizeMultiplier` of a label whose cell is a fixed share of the window's width. */
export function useMaxCellFontScale() {
  const widthRatio = useWindowDimensions().width / MIN_CELL_WINDOW_WIDTH;
  return Math.max(1, Math.min(widthRatio, MAX_FIXED_AREA_FONT_SCALE));
}
