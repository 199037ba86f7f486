export const PRODUCT_DISCLAIMER =
  'Briskweek is an educational tracking tool, not a medical device.';
export const TRIAL_DISCLAIMER = 'These are results for a group. They cannot predict yours.';
