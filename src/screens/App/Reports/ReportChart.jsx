import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { useTheme } from 'react-native-paper';
import { useAppearance } from '@context/AppearanceContext';
import { useFormatter } from '@context/FormatterContext';
import { fontSizes } from '@themes/metrics';

const VERTICAL_CHART_HEIGHT = 200;
const HORIZONTAL_BAR_HEIGHT = 28;
const AXIS_HEIGHT = 56;

/**
 * Draws `rows` as bars, or nothing when every value is zero. Each of `series` is `{ yKey, label, tone }`. Screen
 * readers skip the chart, because its card lists the same figures. `unit` is "money" or "hours".
 */
export default function ReportChart({ rows, getLabel, series, isHorizontal, unit = 'money' }) {
  const { colors } = useAppearance();
  const { fontFamily } = useTheme().fonts.default;
  const { formatDecimal, formatMoney, formatRoundedMoney } = useFormatter();
  const [width, setWidth] = useState(0);
  const formatAmount = (amount) => (Number.isInteger(amount) ? formatRoundedMoney(amount) : formatMoney(amount));
  const getValues = (row) => Object.fromEntries(series.map(({ yKey }) => [yKey, Number(row[yKey])]));
  // Bars are keyed by index, because two rows can have the same label.
  const data = rows.map((row, index) => ({ rowIndex: String(index), ...getValues(row) }));
  if (data.every((values) => series.every(({ yKey }) => values[yKey] === 0))) return null;

  const formatValue = unit === 'money' ? formatAmount : formatDecimal;
  const maxValue = Math.max(...data.flatMap((values) => series.map(({ yKey }) => values[yKey])));
  // A horizontal chart centers its last tick label 14 dp from the edge, which would clip digits.
  const formatTick = (value) => (isHorizontal && value >= maxValue ? '' : formatValue(value));
  const height = isHorizontal ? rows.length * HORIZONTAL_BAR_HEIGHT + AXIS_HEIGHT : VERTICAL_CHART_HEIGHT;
  const theme = {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.secondaryText,
    typography: { fontFamily, axisLabelSize: fontSizes.caption, legendLabelSize: fontSizes.caption },
  };

  return (
    <View
      aria-hidden
      testID="report-chart"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={data}
          xKey="rowIndex"
          series={series.map(({ yKey, label, tone }) => ({ yKey, label, color: colors.tones[tone].strong }))}
          width={width}
          height={height}
          orientation={isHorizontal ? 'horizontal' : 'vertical'}
          yTickCount={isHorizontal ? 3 : 5}
          legend={series.length > 1}
          theme={theme}
          formatXLabel={(rowIndex) => getLabel(rows[rowIndex])}
          formatYLabel={formatTick}
        />
      )}
    </View>
  );
}
