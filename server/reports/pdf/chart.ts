import type { TFunction } from 'i18next';
import {
  dayOf,
  isMoisture,
  measuredPoints,
  MOISTURE_THRESHOLD,
  type MeasuredPoint,
} from '../../../domain/readings';
import { formatDate } from '../../../locales/dateText';
import { asOneLine, lineOf, wrap } from '../text/wrap';
import { footnote } from './blocks';
import { drawMarker, drawSeriesLine, SERIES_LOOKS, type SeriesLook } from './chartSeries';
import { drawLine, drawLines, drawRule, type Doc } from './draw';
import type { Block } from './flow';
import { inGroupsOf } from './groups';
import { daysOf } from './measuredDays';
import type { Report } from './report';
import { BODY, INK, TYPE } from './theme';

const PLOT = { left: BODY.left + 30, right: BODY.right - 150, height: 130, inset: 24 };
const KEY = { left: PLOT.right + 14, textLeft: PLOT.right + 38, leading: 11, gap: 5 };
const MAX_DATE_LABELS = 7;

type Series = MeasuredPoint & { look: SeriesLook };
type Axis = Record<'min' | 'max' | 'step', number>;

/** Round values from zero or below to above both the readings and the threshold. */
function axisFor(points: MeasuredPoint[]): Axis {
  const values = points.flatMap(point => point.readings.map(each => each.readingValue));
  const low = Math.min(0, ...values);
  const high = Math.max(MOISTURE_THRESHOLD + 10, ...values);
  const rough = (high - low) / 6;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= rough) ?? 10);
  return { step, min: Math.floor(low / step) * step, max: Math.ceil(high / step) * step };
}

function drawThreshold(doc: Doc, from: number, to: number, y: number) {
  doc.moveTo(from, y).lineTo(to, y).lineWidth(1).dash(4, { space: 3 }).stroke(INK.danger).undash();
}

function drawPlot(doc: Doc, t: TFunction, allSeries: Series[], axis: Axis, top: number) {
  const days = daysOf(allSeries);
  const { min, max, step } = axis;
  const dayWidth = (PLOT.right - PLOT.left - 2 * PLOT.inset) / (days.length - 1);
  const xOf = (day: string) => PLOT.left + PLOT.inset + days.indexOf(day) * dayWidth;
  const yOf = (value: number) => top + (PLOT.height * (max - value)) / (max - min);

  const thresholdY = yOf(MOISTURE_THRESHOLD);
  doc.rect(PLOT.left, top, PLOT.right - PLOT.left, thresholdY - top).fill(INK.dangerTint);
  for (let value = min; value <= max; value += step) {
    drawRule(doc, yOf(value), PLOT.left, PLOT.right);
    const label = lineOf(`${value}%`, TYPE.small);
    drawLine(doc, label, PLOT.left - 6, yOf(value) + 3, { align: 'right' });
  }
  const stride = Math.ceil(days.length / MAX_DATE_LABELS);
  for (const day of days.toReversed().filter((_, index) => index % stride === 0)) {
    const label = lineOf(formatDate(t, day, 'short'), TYPE.small);
    drawLine(doc, label, xOf(day), top + PLOT.height + 14, { align: 'center' });
  }
  drawThreshold(doc, PLOT.left, PLOT.right, thresholdY);

  for (const { readings, look } of allSeries) {
    const spots = readings.map(reading => ({
      x: xOf(dayOf(reading)),
      y: yOf(reading.readingValue),
      isBound: reading.readingQualifier !== null,
    }));
    drawSeriesLine(doc, look, spots);
    for (const spot of spots) drawMarker(doc, look, spot, spot.isBound);
  }
}

function drawKeySample(doc: Doc, look: SeriesLook | undefined, y: number) {
  const [from, to] = [KEY.left, KEY.textLeft - 6];
  if (!look) return drawThreshold(doc, from, to, y);
  drawSeriesLine(
    doc,
    look,
    [from, to].map(x => ({ x, y })),
  );
  drawMarker(doc, look, { x: (from + to) / 2, y });
}

function chartOf(t: TFunction, points: MeasuredPoint[], axis: Axis, spaceBefore: number): Block {
  const allSeries = SERIES_LOOKS.flatMap((look, index) =>
    points[index] ? { ...points[index], look } : [],
  );
  let keyHeight = 0;
  const key = [
    ...allSeries.map(({ latest, look }) => ({ label: asOneLine(latest.readingLabel), look })),
    { label: t('pdf.chart.threshold', { threshold: MOISTURE_THRESHOLD }), look: undefined },
  ].map(({ label, look }) => {
    const style = { ...TYPE.small, color: look ? INK.text : INK.danger };
    const entry = { look, lines: wrap(label, style, BODY.right - KEY.textLeft), y: keyHeight };
    keyHeight += entry.lines.length * KEY.leading + KEY.gap;
    return entry;
  });

  return {
    spaceBefore,
    height: Math.max(PLOT.height + 18, keyHeight),
    draw(doc, top) {
      drawPlot(doc, t, allSeries, axis, top);
      for (const { look, lines, y } of key) {
        drawKeySample(doc, look, top + y + KEY.leading / 2);
        drawLines(doc, lines, KEY.textLeft, top + y, KEY.leading);
      }
    },
  };
}

/** Moisture at each point that was measured on several visits, a few points to a chart. */
export function* moistureCharts({ record, t }: Report): Generator<Block> {
  const repeated = measuredPoints(record.items).filter(
    point => isMoisture(point.latest) && daysOf([point]).length > 1,
  );
  // One scale for all, so that the charts can be compared.
  const axis = axisFor(repeated);
  for (const [position, points] of inGroupsOf(SERIES_LOOKS.length, repeated).entries()) {
    const hasBounds = points.some(point => point.readings.some(each => each.readingQualifier));
    yield { ...chartOf(t, points, axis, position > 0 ? 16 : 6), keepWithNext: hasBounds };
    if (hasBounds) yield* footnote(t('pdf.chart.bounds'));
  }
}
