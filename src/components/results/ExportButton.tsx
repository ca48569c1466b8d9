import React, { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExportDialog } from '@/components/exchange/ExportDialog';
import { ActionButton } from '@/components/shared/ActionButton';
import { metrics } from '@/theme';

export const ExportButton: React.FC = () => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        label="Export"
        icon="ios-share"
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {isOpen && <ExportDialog onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  button: { width: 'auto', minHeight: metrics.target, marginRight: 10 },
});
