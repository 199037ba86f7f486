import { startTransition, useEffect, useState } from 'react';

/** Returns false until the component's first frame, so that work can be kept out of that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
