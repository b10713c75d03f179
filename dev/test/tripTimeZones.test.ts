import { execFileSync } from 'node:child_process';
import path from 'node:path';

test.each([
  ['America/New_York', [-300, -240]],
  ['Europe/London', [0, 60]],
  ['Pacific/Auckland', [780, 720]],
  ['Pacific/Pago_Pago', [-660, -660]],
])('trip dates and times are unchanged in %s', (timeZone, offsetMinutes) => {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'printTripDates.ts')],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
  expect(JSON.parse(output)).toEqual({
    offsetMinutes,
    uniqueDateCount: 30,
    lastDayIndex: 29,
    duplicateDates: { startDate: '2027-10-20', endDate: '2027-11-18' },
    // This time does not exist in New York, whose clocks go forward that night.
    stopStart: '20270314T023000',
    thirdWeek: [14, 15, 16, 17, 18, 19, 20].map((day) => `2027-03-${day}`),
  });
});
