// The geometry of a tile. Every row has a fixed height, so a tile keeps its size in every state.
// The value and the marker are positioned absolutely, so a poll lays out nothing else.
import { StyleSheet } from 'react-native';
import { FONTS } from '../../constants/fonts';
import { RADII } from '../../constants/layout';
import { VALUE_LAYOUTS } from '../../utils/valueLayout';

const PADDING = 11;
const BORDER_WIDTH = 1;
const ROW_HEIGHT = 18;
const VALUE_HEIGHT = 40;
const BAND_HEIGHT = 4;
const MARKER_HEIGHT = 12;

export const MARKER_WIDTH = 4;
// The width of the gauge beyond each limit.
export const ALARM_ZONE_WIDTH = 16;

/** All tiles of a grid share the result. */
export function createTileLayout(width, fontScale) {
  const contentWidth = width - 2 * (PADDING + BORDER_WIDTH);
  const rowHeight = Math.ceil(ROW_HEIGHT * fontScale);
  const valueHeight = Math.ceil(VALUE_HEIGHT * fontScale);
  const placeAboveBottom = (offset) => ({
    position: 'absolute',
    left: PADDING,
    bottom: PADDING + offset,
  });

  const styles = StyleSheet.create({
    tile: { width, padding: PADDING, borderWidth: BORDER_WIDTH, borderRadius: RADII.card },
    label: { flexGrow: 1, marginBottom: valueHeight },
    value: {
      ...placeAboveBottom(3 * rowHeight),
      width: contentWidth,
      height: valueHeight,
      fontFamily: FONTS.bold,
      fontVariant: ['tabular-nums'],
    },
    unit: { fontFamily: FONTS.regular, fontSize: 14 },
    smallUnit: { fontFamily: FONTS.regular, fontSize: 11 },
    band: {
      ...placeAboveBottom(2.5 * rowHeight - BAND_HEIGHT / 2),
      width: contentWidth,
      height: BAND_HEIGHT,
    },
    lowZone: { borderLeftWidth: ALARM_ZONE_WIDTH },
    highZone: { borderRightWidth: ALARM_ZONE_WIDTH },
    marker: {
      ...placeAboveBottom(2.5 * rowHeight - MARKER_HEIGHT / 2),
      width: MARKER_WIDTH,
      height: MARKER_HEIGHT,
    },
    underGauge: { marginTop: rowHeight },
    oneRow: { height: rowHeight, fontSize: 12, lineHeight: ROW_HEIGHT },
    twoRows: { height: 2 * rowHeight, fontSize: 12, lineHeight: ROW_HEIGHT },
    iconRow: { height: rowHeight, flexDirection: 'row', alignItems: 'center', gap: 4 },
    iconRowText: { flex: 1 },
    ...Object.fromEntries(
      VALUE_LAYOUTS.map(({ name, fontSize, lineCount }) => [
        name,
        { fontSize, lineHeight: Math.floor(VALUE_HEIGHT / lineCount) },
      ]),
    ),
  });
  return { styles, contentWidth, fontScale };
}
