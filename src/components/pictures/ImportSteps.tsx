import React from 'react';

import { Notice } from '@/components/shared/Notice';
import type { PictureImport } from '@/hooks/pictures/usePictureImport';

export const ImportSteps: React.FC<{ flow: PictureImport }> = ({ flow: { fault } }) =>
  fault && <Notice title={fault.title} detail={fault.message} />;
