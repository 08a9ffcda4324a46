import { listReportMarkers } from '@/lib/domain/reportMarkers';

/** 25 leg bites without a pin or a side, as format 1 stored them. The oldest has a swelling. */
const BITES = Array.from({ length: 25 }, (_, index) => ({
  number: index + 1,
  bittenAt: new Date(2027, 4, index + 1).toISOString(),
  bodySite: 'leg',
  bodySide: null,
  bodyPin: null,
  checkIns: index === 0 ? [{ symptoms: [{ code: 'swelling', severity: 1 }] }] : [],
}));
const HIP_Y = 180;

describe('listReportMarkers on a crowded figure', () => {
  it('keeps every label of a leg below the hip', () => {
    const labelYs = listReportMarkers(BITES).map(({ label }) => label.y);

    expect(Math.min(...labelYs)).toBeGreaterThan(HIP_Y);
  });

  it('marks the bite with a symptom, and then the newest', () => {
    const numbers = [...new Set(listReportMarkers(BITES).map(({ number }) => number))];

    expect(numbers.slice(0, 2)).toEqual([1, 25]);
  });
});
