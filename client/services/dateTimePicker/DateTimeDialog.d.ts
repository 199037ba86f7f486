import type { DateTimePicker } from './types';

/** Implemented by the `.ios.tsx` and `.android.tsx` files. */
export const DateTimeDialog: DateTimePicker['Dialog'];
