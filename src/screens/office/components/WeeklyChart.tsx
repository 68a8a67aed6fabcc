import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import type { Overview } from '../../../../domain/schemas/office';
import { formatDate } from '../../../../locales/dateText';
import { AppText, GlassCard, Row } from '../../../components/ui';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useText } from '../../../text';
import { chartColors, colors, FONT_FAMILY, radii } from '../../../theme';

const SERIES = ['opened', 'closed'] as const;
const HEIGHT = 170;
const BASELINE = 146;
const TALLEST_BAR = 126;
const DATE_WIDTH = 56;

const LETTERING = {
  fontFamily: FONT_FAMILY,
  fontSize: 11,
  fontWeight: '700',
  textAnchor: 'middle',
} as const;

function Bars({ weeks, width }: Pick<Overview, 'weeks'> & { width: number }) {
  const { t } = useText();
  const most = Math.max(1, ...weeks.flatMap(week => [week.opened, week.closed]));
  const slot = (width - 12) / weeks.length;
  const barWidth = Math.min(22, slot * 0.4);
  const datedEvery = Math.ceil(DATE_WIDTH / slot);
  return (
    <Svg width={width} height={HEIGHT}>
      {weeks.map((week, index) => {
        const middle = (index + 0.5) * slot;
        return (
          <G key={week.start}>
            {SERIES.map((series, side) => {
              const height = (week[series] / most) * TALLEST_BAR;
              const x = middle + (side === 0 ? -barWidth - 1 : 1);
              return (
                <G key={series}>
                  <Rect
                    x={x}
                    y={BASELINE - height}
                    width={barWidth}
                    height={height}
                    rx={3}
                    fill={chartColors[series]}
                  />
                  <SvgText
                    {...LETTERING}
                    x={x + barWidth / 2}
                    y={BASELINE - height - 5}
                    fill={colors.ink}
                  >
                    {String(week[series])}
                  </SvgText>
                </G>
              );
            })}
            {(weeks.length - 1 - index) % datedEvery === 0 ? (
              <SvgText {...LETTERING} x={middle} y={HEIGHT - 6} fill={colors.secondary}>
                {formatDate(t, week.start, 'short')}
              </SvgText>
            ) : null}
          </G>
        );
      })}
      <Line x1={0} x2={width} y1={BASELINE} y2={BASELINE} stroke={colors.edge} />
    </Svg>
  );
}

export function WeeklyChart({ weeks }: Pick<Overview, 'weeks'>) {
  const { t } = useText();
  const [size, onLayout] = useLayoutSize();
  const inWords = weeks.map(week =>
    t('office.weekInWords', { ...week, start: formatDate(t, week.start, 'short') }),
  );
  return (
    <GlassCard title={t('office.byWeek')}>
      <Row wrap gap="lg">
        {SERIES.map(series => (
          <Row key={series}>
            <View style={[styles.key, { backgroundColor: chartColors[series] }]} />
            <AppText variant="meta">{t(`office.series.${series}`)}</AppText>
          </Row>
        ))}
      </Row>
      <View
        accessible
        role="img"
        aria-label={inWords.join(' ')}
        onLayout={onLayout}
        style={styles.plot}
      >
        {size ? <Bars weeks={weeks} width={size.width} /> : null}
      </View>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  key: { width: 12, height: 12, borderRadius: radii.full },
  plot: { height: HEIGHT },
});
