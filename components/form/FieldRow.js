// Short fields side by side. They stack when the window or the text size leaves too little width.
import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GAP } from '../../constants/layout';

const MIN_FIELD_WIDTH = 140;

export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { flexGrow: 1, flexShrink: 1 },
});
