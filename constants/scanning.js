// Values for scanning and for printed labels.
export const REPEAT_TIMEOUT_MS = 3000;
export const MAX_ZOOM_LEVEL = 3;

// Drawn over the camera picture, so the same in both themes. White on `surface` keeps 4.5:1 over
// a white picture.
export const CAMERA_COLORS = {
  background: '#000000',
  surface: 'rgba(0, 0, 0, 0.6)',
  border: 'rgba(255, 255, 255, 0.25)',
  content: '#FFFFFF',
  highlight: '#FFD60A',
};

// Not every decoder reads an inverted code, so codes ignore the theme.
export const LABEL_COLORS = { paper: '#FFFFFF', ink: '#000000', cutLine: '#B3B3B3' };

// In points, 72 to the inch.
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
export const CUT_LINE_WIDTH = 0.5;

// Bounds the memory that the system's web view needs to print a sheet.
export const MAX_LABEL_COUNT = 1000;
