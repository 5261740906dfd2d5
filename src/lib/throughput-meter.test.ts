import { ThroughputMeter } from './throughput-meter';

function measureRate(completedBytesBySecond) {
  const meter = new ThroughputMeter();
  return Object.entries(completedBytesBySecond)
    .map(([second, completedBytes]) =>
      meter.addSample({ timestamp: second * 1_000, completedBytes }),
    )
    .at(-1);
}

it('gives no rate in the first seconds', () => {
  expect(measureRate({ 0: 0, 1: 500 })).toBeNull();
});

it('gives no rate without progress', () => {
  expect(measureRate({ 0: 500, 10: 500 })).toBeNull();
});

it('measures over the last minute only', () => {
  expect(measureRate({ 0: 0, 50: 9_000, 100: 9_500 })).toBe(10);
});
