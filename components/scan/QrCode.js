// A QR code on screen, as wide as its parent.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LABEL_COLORS } from '../../constants/scanning';
import { buildQrSymbol } from '../../utils/qrSymbol';

export const QrCode = memo(function QrCode({ text }) {
  const { moduleCount, path } = buildQrSymbol(text);
  return (
    <View aria-hidden style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={LABEL_COLORS.ink} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { width: '100%', aspectRatio: 1, borderRadius: 8, backgroundColor: LABEL_COLORS.paper },
});
