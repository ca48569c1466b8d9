import React, { useState } from 'react';

import { BusinessRow } from '@/components/quote/BusinessRow';
import { Card } from '@/components/shared/Card';
import { MenuRow } from '@/components/shared/MenuRow';
import { counted } from '@/core/exchange/wording';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/store/profile/profileSlice';
import { selectUser } from '@/store/session/sessionSlice';

import { SavedMaterialsDialog } from './SavedMaterialsDialog';

export const QuotesCard: React.FC = () => {
  const user = useAppSelector(selectUser);
  const { savedMaterials } = useAppSelector(selectProfile);
  const [isOpen, setOpen] = useState(false);
  if (!user) return null;
  return (
    <Card title="Quotes">
      <BusinessRow />
      <MenuRow
        label="Saved materials"
        icon="sell"
        detail={counted(savedMaterials.length, 'material')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SavedMaterialsDialog onClose={() => setOpen(false)} />}
    </Card>
  );
};
