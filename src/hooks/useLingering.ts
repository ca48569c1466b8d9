import { useEffect, useState } from 'react';

/** True while `isOn` is, and for `ms` afterwards. */
export function useLingering(isOn: boolean, ms: number): boolean {
  const [lingers, setLingers] = useState(isOn);
  if (isOn && !lingers) setLingers(true);

  useEffect(() => {
    if (isOn || !lingers) return;
    const timer = setTimeout(() => setLingers(false), ms);
    return () => clearTimeout(timer);
  }, [isOn, lingers, ms]);

  return lingers;
}
