import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { useRecoveredPhoto } from '@/hooks/pictures/useRecoveredPhoto';

import { ImportSteps } from './ImportSteps';

export const RecoveredPhotoDialog: React.FC = () => {
  const { photo, flow, handleUse, handleDiscard, handlePostpone } = useRecoveredPhoto();
  // A new project would replace one that is open above this screen.
  const isFocused = useIsFocused();
  if (!photo || !isFocused) return null;
  if (flow.step) return <ImportSteps flow={flow} />;
  return (
    <Dialog
      title="Use the photo that you took?"
      closeLabel="Not now"
      actions={[
        { label: 'Discard', look: 'outlined', onPress: handleDiscard },
        { label: 'Use photo', onPress: handleUse },
      ]}
      onClose={handlePostpone}
    >
      <AppText>Your phone closed Ambit before the photo could open.</AppText>
      <Image
        source={{ uri: photo.uri }}
        resizeMode="contain"
        resizeMethod="resize"
        style={styles.preview}
      />
      <ImportSteps flow={flow} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  preview: { height: 180 },
});
