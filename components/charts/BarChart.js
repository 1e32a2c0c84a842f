// Current values as bars from zero, with one axis per unit.
import { StyleSheet, View } from 'react-native';
import { scaleLinear } from 'd3-scale';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { useTheme } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { groupByUnit, partitionDrawable } from '../../utils/chartSeries';
import { isGreyed } from '../live/tileAppearance';
import { AXIS_TEXT, AXIS_WIDTH, UnitLabel, formatTicks } from './axis';
import { ChartPlaceholder, ExcludedSeries, Legend } from './Legend';

const TICK_COUNT = 3;
const MAX_SLOT_WIDTH = 120;
const EDGE_SPACING = 8;

function BarGroup({ group, width, height }) {
  const { colors } = useTheme();
  const amounts = group.seriesList.map(({ amount }) => amount);
  const lowest = Math.min(0, ...amounts);
  // The library needs at least one section above the axis.
  const highest = Math.max(0, ...amounts) || -lowest / 10 || 1;
  const scale = scaleLinear().domain([lowest, highest]).nice(TICK_COUNT);
  const ticks = scale.ticks(TICK_COUNT);
  const stepHeight = height / (ticks.length - 1);
  const sectionCount = ticks.filter((tick) => tick > 0).length;
  const slotWidth = Math.min(
    MAX_SLOT_WIDTH,
    (width - AXIS_WIDTH - 2 * EDGE_SPACING) / amounts.length,
  );
  const barWidth = slotWidth * 0.65;
  const textStyle = { ...AXIS_TEXT, color: colors.supporting };

  const bars = group.seriesList.map(({ amount, color, number, tile }) => ({
    value: amount,
    label: String(number),
    frontColor: tile.alarm && !isGreyed(tile) ? colors.danger : color,
  }));
  return (
    <View aria-hidden style={styles.group}>
      <UnitLabel unit={group.unit} />
      <GiftedBarChart
        data={bars}
        width={width - AXIS_WIDTH}
        height={stepHeight * sectionCount}
        stepHeight={stepHeight}
        stepValue={ticks[1] - ticks[0]}
        maxValue={ticks.at(-1)}
        mostNegativeValue={ticks[0]}
        noOfSections={sectionCount}
        noOfSectionsBelowXAxis={ticks.length - 1 - sectionCount}
        yAxisLabelTexts={formatTicks(scale, TICK_COUNT)}
        yAxisLabelWidth={AXIS_WIDTH}
        barWidth={barWidth}
        spacing={slotWidth - barWidth}
        initialSpacing={EDGE_SPACING}
        endSpacing={0}
        barBorderRadius={3}
        autoShiftLabels
        disablePress
        disableScroll
        rulesType="solid"
        rulesColor={colors.divider}
        xAxisColor={colors.faint}
        yAxisThickness={0}
        xAxisLabelTextStyle={textStyle}
        yAxisTextStyle={textStyle}
      />
    </View>
  );
}

export function BarChart({ seriesList, width }) {
  const { drawable, excluded } = partitionDrawable(seriesList, { allowsNegative: true });
  const groups = groupByUnit(drawable);
  return (
    <>
      {groups.length === 0 && <ChartPlaceholder message={t('charts.waiting')} />}
      {groups.map((group) => (
        <BarGroup
          key={group.key}
          group={group}
          width={width}
          height={groups.length === 1 ? 132 : 84}
        />
      ))}
      <Legend seriesList={drawable} />
      <ExcludedSeries seriesList={excluded} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, overflow: 'hidden', pointerEvents: 'none' },
});
