import React, { useState } from 'react';

import { ImportAsSheet } from '@/components/exchange/ImportAsSheet';
import { useFileTargets } from '@/hooks/incoming/useFileTargets';
import type { PickedFile } from '@/types/files.types';

import { TargetButtons } from './TargetButtons';

interface IncomingBoundariesProps {
  file: PickedFile;
  opensImmediately: boolean;
}

export const IncomingBoundaries: React.FC<IncomingBoundariesProps> = ({
  file,
  opensImmediately,
}) => {
  const targets = useFileTargets(file.name);
  const [target, setTarget] = useState(opensImmediately ? targets[0] : null);
  return (
    <>
      <TargetButtons targets={targets} onChoose={setTarget} />
      {target && (
        <ImportAsSheet
          file={file}
          onOpenSheet={(draft) => target.openSheets([draft])}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
};
