import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

const HOURS_PER_TICK = 6;

/** Returns the coordinates of a step chart of `history` inside `plot` (`{ left, right, top, bottom }`). */
export function layOutBedChart(history, plot) {
  const fromMs = Date.parse(history.from);
  const durationMs = Date.parse(history.to) - fromMs;
  // An even maximum makes the middle grid line a whole number.
  const maxCount = 2 * Math.ceil(Math.max(1, ...history.items.map((item) => item.openBeds)) / 2);
  const getX = (time) => plot.left + ((new Date(time) - fromMs) / durationMs) * (plot.right - plot.left);
  const getY = (count) => plot.bottom - (count / maxCount) * (plot.bottom - plot.top);

  const [firstItem, ...laterItems] = history.items;
  const steps = laterItems.map((item) => `H${getX(item.at)}V${getY(item.openBeds)}`).join('');
  const linePath = `M${getX(firstItem.at)} ${getY(firstItem.openBeds)}${steps}H${plot.right}`;
  const fullHours = Array.from({ length: 24 }, (_, index) => addHours(startOfHour(fromMs), index + 1));
  return {
    linePath,
    areaPath: `${linePath}V${plot.bottom}H${getX(firstItem.at)}Z`,
    latestY: getY(history.items.at(-1).openBeds),
    countTicks: [0, maxCount / 2, maxCount].map((count) => ({ count, y: getY(count) })),
    timeTicks: fullHours
      .filter((time) => time.getHours() % HOURS_PER_TICK === 0)
      .map((time) => ({ time, x: getX(time) })),
  };
}

export function describeBedHistory({ items }) {
  const counts = items.map((item) => item.openBeds);
  return `Open beds over the last 24 hours: lowest ${Math.min(...counts)}, highest ${Math.max(...counts)}, latest ${counts.at(-1)}`;
}
