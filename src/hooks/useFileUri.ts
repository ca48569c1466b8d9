import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { notify } from '@/controllers/toasts/notify';

/** The URI to show a stored picture by, or null until it is found. */
export function useFileUri(name: string): string | null {
  const { files } = useServices();
  const [found, setFound] = useState<{ name: string; uri: string } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    files.locate(name).then(
      (uri) => isCurrent && setFound({ name, uri }),
      () =>
        isCurrent && notify('The picture is missing. Your shapes and figures are safe.', 'error'),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, name]);

  return found?.name === name ? found.uri : null;
}
