import { formatDriveTime, isVerificationOverdue } from './placeFacts';

it.each([
  ['the last minute of day 40', '2027-02-11T06:59:00Z', false],
  ['the first minute of day 41', '2027-02-11T07:00:00Z', true],
])("at %s in the place's zone (%s), overdue is %s", (_title, now, expected) => {
  expect(isVerificationOverdue('2027-01-01', 'America/Denver', new Date(now))).toBe(expected);
});

it.each([
  [18, false, '18 min'],
  [70, true, 'about 1 hr 10 min'],
  [1234, true, 'about 21 hr'],
  [null, false, null],
])(
  'formats driveMinutes %s with isDistanceEstimated %s as %s',
  (driveMinutes, isDistanceEstimated, expected) => {
    expect(formatDriveTime({ driveMinutes, isDistanceEstimated })).toBe(expected);
  },
);
