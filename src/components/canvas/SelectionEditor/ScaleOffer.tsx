import React from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export const ScaleOffer: React.FC = () => {
  const navigation = useAppNavigation();
  return (
    <>
      <AppText variant="secondary">Typing a length needs a scale.</AppText>
      <ActionButton
        label="Set Scale"
        icon="straighten"
        onPress={() => navigation.navigate('SetScale')}
        style={styles.button}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: { marginVertical: 4 },
});
