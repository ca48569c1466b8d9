import React, { useEffect, useEffectEvent } from 'react';

import { MeasurementsCard } from '@/components/grid/MeasurementsCard';
import { ChoiceCard } from '@/components/pictures/ChoiceCard';
import { ImportSteps } from '@/components/pictures/ImportSteps';
import { PictureSources } from '@/components/pictures/PictureSources';
import { Dialog } from '@/components/shared/Dialog';
import type { IconName } from '@/components/shared/Icon';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { useAddSheets } from '@/hooks/sheets/useAddSheets';
import { useSheetImport } from '@/hooks/sheets/useSheetImport';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface SourceChoice {
  label: string;
  icon: IconName;
  detail: string;
  isAvailable: boolean;
  onPress: () => void;
}

interface AddSheetDialogProps {
  /** Opens the page chooser of the active sheet's PDF at once. */
  startsWithNextPage?: boolean;
  onClose: () => void;
}

export const AddSheetDialog: React.FC<AddSheetDialogProps> = ({ startsWithNextPage, onClose }) => {
  const navigation = useAppNavigation();
  const { name } = useOpenProject();
  const { sheet } = useEditState();
  const flow = useSheetImport(onClose);
  const addSheets = useAddSheets();

  const handleMount = useEffectEvent(() => {
    if (startsWithNextPage) flow.handleNextPage();
  });
  useEffect(() => handleMount(), []);

  const choices: SourceChoice[] = [
    {
      label: 'Next page',
      icon: 'picture-as-pdf',
      detail: 'Other pages of this PDF',
      isAvailable:
        sheet.source === 'image' && sheet.image.mime === 'pdf' && flow.fault?.kind !== 'onePage',
      onPress: flow.handleNextPage,
    },
    {
      label: 'Map',
      icon: 'satellite-alt',
      detail: 'Satellite view, to scale',
      isAvailable: true,
      onPress() {
        onClose();
        navigation.navigate('MapSearch', { name });
      },
    },
  ];

  if (flow.step) return <ImportSteps flow={{ ...flow, handleCancel: onClose }} />;
  if (startsWithNextPage && !flow.fault) return null;
  return (
    <Dialog title="Add sheet" onClose={onClose}>
      <ImportSteps flow={flow} />
      <PictureSources onPick={flow.handlePick} />
      {choices.map(
        ({ isAvailable, ...choice }) =>
          isAvailable && <ChoiceCard key={choice.label} {...choice} />,
      )}
      <MeasurementsCard
        onChoose={(draft) => {
          onClose();
          addSheets([draft]);
        }}
      />
    </Dialog>
  );
};
