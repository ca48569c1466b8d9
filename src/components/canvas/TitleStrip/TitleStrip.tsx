import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveIndicator } from '@/components/saving/SaveIndicator';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useOpenProject } from '@/contexts/EditorContext';
import { metrics } from '@/theme';

import { AboutProjectDialog } from './AboutProjectDialog';

export const TitleStrip: React.FC = () => {
  const { name } = useOpenProject();
  const [showsDetails, setShowsDetails] = useState(false);
  return (
    <View style={styles.strip}>
      <Touchable
        label={`${name}, project details`}
        onPress={() => setShowsDetails(true)}
        style={styles.name}
      >
        <AppText variant="strong" numberOfLines={1}>
          {name}
        </AppText>
      </Touchable>
      <SaveIndicator />
      {showsDetails && <AboutProjectDialog onClose={() => setShowsDetails(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  name: {
    flex: 1,
    minHeight: metrics.target,
    justifyContent: 'center',
    paddingHorizontal: metrics.gap,
  },
});
