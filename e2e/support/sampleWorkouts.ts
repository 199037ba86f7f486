/** 18.5 MET-hours in the week of `DEFAULT_TIME`. */
export const WEEK_OF_18_5 = [
  { start: '2027-01-04T09:00:00+00:00', activityType: 'swimming', durationMin: 80 },
  { start: '2027-01-05T17:05:00+00:00', activityType: 'cycling', durationMin: 75 },
  { start: '2027-01-06T09:00:00+00:00', activityType: 'walking', durationMin: 30 },
];
