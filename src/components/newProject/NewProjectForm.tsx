import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportSteps } from '@/components/pictures/ImportSteps';
import { PictureSources } from '@/components/pictures/PictureSources';
import { ChoiceCard } from '@/components/pictures/ChoiceCard';
import { AppText } from '@/components/shared/AppText';
import { TextField } from '@/components/shared/TextField';
import { useNewProject } from '@/hooks/pictures/useNewProject';
import { metrics } from '@/theme';

export const NewProjectForm: React.FC = () => {
  const { typedName, nameError, pictureImport, handleName, handleMap } = useNewProject();
  return (
    <View style={styles.form}>
      <TextField
        label="Name"
        value={typedName}
        error={nameError}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={handleName}
      />
      <ImportSteps flow={pictureImport} />
      <AppText variant="secondary" style={styles.lead}>
        Measure a plan, a photo or a micrograph
      </AppText>
      <PictureSources disabled={nameError !== null} onPick={pictureImport.handlePick} />
      <AppText variant="secondary" style={styles.lead}>
        Measure a lawn, a lot or a field
      </AppText>
      <ChoiceCard
        label="Map"
        icon="satellite-alt"
        detail="Satellite view, already to scale"
        disabled={nameError !== null}
        onPress={handleMap}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: metrics.formWidth, alignSelf: 'center', gap: metrics.gap },
  lead: { marginTop: metrics.gap, marginBottom: -4 },
});
