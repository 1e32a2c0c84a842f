// Shares of a total. Only non-negative numbers can be shares.
import { StyleSheet, View } from 'react-native';
import { PieChart as GiftedPieChart } from 'react-native-gifted-charts';
import { FONTS } from '../../constants/fonts';
import { useTheme } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { partitionDrawable } from '../../utils/chartSeries';
import { ChartPlaceholder, ExcludedSeries, Legend, describeCurrentValue } from './Legend';

const MIN_NUMBERED_SHARE = 0.05;

export function PieChart({ seriesList, width }) {
  const { colors } = useTheme();
  const { drawable, excluded } = partitionDrawable(seriesList, { allowsNegative: false });
  const total = drawable.reduce((sum, { amount }) => sum + amount, 0);
  const slices = drawable
    .filter(({ amount }) => amount > 0)
    .map(({ amount, color, number }) => ({
      value: amount / total,
      color,
      text: amount / total >= MIN_NUMBERED_SHARE ? String(number) : '',
    }));

  function describeShare(series) {
    const description = describeCurrentValue(series);
    return total === 0
      ? description
      : {
          ...description,
          text: `${description.text} · ${Math.round((100 * series.amount) / total)}%`,
        };
  }

  return (
    <>
      {total > 0 ? (
        <View aria-hidden style={styles.pie}>
          <GiftedPieChart
            data={slices}
            radius={Math.round(Math.min(130, Math.max(76, width / 6)))}
            strokeWidth={2}
            strokeColor={colors.card}
            showText
            labelsPosition="outward"
            font={FONTS.semiBold}
            textSize={13}
            textColor={colors.onFill}
          />
        </View>
      ) : (
        <ChartPlaceholder message={t(drawable.length > 0 ? 'charts.allZero' : 'charts.waiting')} />
      )}
      <Legend seriesList={drawable} describeValue={describeShare} />
      <ExcludedSeries seriesList={excluded} />
    </>
  );
}

const styles = StyleSheet.create({
  pie: { alignItems: 'center', pointerEvents: 'none' },
});
