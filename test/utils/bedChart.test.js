import { getPastTime } from './builders';
import { describeBedHistory, layOutBedChart } from '../../utils/bedChart';

const PLOT = { left: 0, right: 240, top: 0, bottom: 100 };

function buildHistory(counts) {
  const items = counts.map((openBeds, index) => ({ openBeds, at: getPastTime(1440 - index * 360) }));
  return { from: getPastTime(1440), to: getPastTime(0), items };
}

describe('layOutBedChart', () => {
  it.each([
    [[4, 0, 2], 'M0 0H60V100H120V50H240'],
    [[0], 'M0 100H240'],
  ])('draws the counts %j as steps', (counts, expectedPath) => {
    expect(layOutBedChart(buildHistory(counts), PLOT).linePath).toBe(expectedPath);
  });
});

describe('describeBedHistory', () => {
  it('names the lowest, highest and latest count', () => {
    expect(describeBedHistory(buildHistory([4, 0, 2]))).toContain('lowest 0, highest 4, latest 2');
  });
});
