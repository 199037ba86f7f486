/** Implemented by the `.ios.ts` and `.android.ts` files. */
export function openHealthSettings(): Promise<void>;
