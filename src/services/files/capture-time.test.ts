import { getLocalCaptureTime } from './capture-time';

it('reads as 22:30 on 31 December for a capture at that time at UTC-5', () => {
  const item = { capturedAt: '2027-01-01T03:30:00Z', captureOffsetMinutes: -300 };

  expect(getLocalCaptureTime(item)).toEqual(new Date(2026, 11, 31, 22, 30));
});
