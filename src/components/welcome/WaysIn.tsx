import React from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInButton } from '@/components/account/SignInButton';
import { ActionButton } from '@/components/shared/ActionButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSamplePlan } from '@/hooks/useSamplePlan';
import { metrics } from '@/theme';

export const WaysIn: React.FC = () => {
  const navigation = useAppNavigation();
  const sample = useSamplePlan();
  return (
    <View style={styles.buttons}>
      <ActionButton label="Start trial" onPress={() => navigation.navigate('NewProject')} />
      <SignInButton />
      <ActionButton
        label="Try a sample"
        look="plain"
        busy={sample.isOpening}
        onPress={sample.handleOpen}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { width: '100%', maxWidth: metrics.formWidth, flexShrink: 1, gap: metrics.gap },
});
