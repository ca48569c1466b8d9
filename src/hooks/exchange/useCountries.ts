import { useEffect, useState } from 'react';

import { findCountries } from '@/core/exchange/preview/locateLayers';
import type { Layer } from '@/types/drawing.types';

/** Empty until the borders have loaded, and in a browser that is offline before it has cached them. */
export function useCountries(layers: readonly Layer[]): string {
  const [countries, setCountries] = useState('');
  useEffect(() => {
    let isCurrent = true;
    void findCountries(layers)
      .catch(() => '')
      .then((names) => isCurrent && setCountries(names));
    return () => {
      isCurrent = false;
    };
  }, [layers]);
  return countries;
}
