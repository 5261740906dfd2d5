import { hues, lightColors } from './colors';

/** The geometry of the mark, a photo tucked into a pocket, in a 100 by 100 view box. */
const markShapes = {
  photoTransform: 'rotate(9 51 40)',
  photoFrame: 'M35 16h32a4.5 4.5 0 0 1 4.5 4.5V62h-41V20.5A4.5 4.5 0 0 1 35 16z',
  photoImage: 'M36 20h30a1.5 1.5 0 0 1 1.5 1.5V58h-33V21.5A1.5 1.5 0 0 1 36 20z',
  sun: 'M54.5 29a4.2 4.2 0 1 0 8.4 0a4.2 4.2 0 1 0 -8.4 0z',
  hills: 'M34.5 44l8.6-9.6a2 2 0 0 1 3 0l7.9 9 3.3-3.2a2 2 0 0 1 2.8 0l7.4 7.3V58h-33z',
  pocket:
    'M26 49h48a3.5 3.5 0 0 1 3.5 3.5V68a9 9 0 0 1-5.2 8.2l-18.5 8.4a9 9 0 0 1-7.6 0l-18.5-8.4a9 9 0 0 1-5.2-8.2V52.5A3.5 3.5 0 0 1 26 49z',
  stitches: 'M30.5 57.5h4.6m4 0h4.6m4 0h4.6m4 0h4.6m4 0h4.6',
};

/** The SVG elements of the mark in full color, for use on the accent color. */
export const markElements = `
  <g transform="${markShapes.photoTransform}">
    <path d="${markShapes.photoFrame}" fill="${lightColors.cardBackground}"/>
    <path d="${markShapes.photoImage}" fill="${hues.orange.fill}"/>
    <path d="${markShapes.sun}" fill="${lightColors.accentSurface}"/>
    <path d="${markShapes.hills}" fill="${lightColors.onAccent}" fill-opacity="0.55"/>
  </g>
  <path d="${markShapes.pocket}" fill="${lightColors.onAccent}"/>
  <path d="${markShapes.stitches}" stroke="${lightColors.accent}" stroke-width="2" stroke-linecap="round"/>`;

/** The mark on its rounded accent tile. */
export const markTileElements = `
  <rect width="100" height="100" rx="24" fill="${lightColors.accent}"/>${markElements}`;

/** The mark in white on transparency, for the icons that Android tints. */
export const markSilhouetteElements = `
  <mask id="silhouette">
    <g transform="${markShapes.photoTransform}" fill="white">
      <path d="${markShapes.photoFrame}"/>
      <path d="${markShapes.photoImage}" fill="black"/>
      <path d="${markShapes.sun}"/>
      <path d="${markShapes.hills}" stroke="white" stroke-width="0.5"/>
    </g>
    <path d="${markShapes.pocket}" fill="white" stroke="black" stroke-width="6" paint-order="stroke"/>
    <path d="${markShapes.stitches}" stroke="black" stroke-width="2" stroke-linecap="round"/>
  </mask>
  <rect width="100" height="100" fill="white" mask="url(#silhouette)"/>`;
