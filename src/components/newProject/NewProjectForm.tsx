import React from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasurementsCard } from '@/components/grid/MeasurementsCard';
import { ChoiceCard } from '@/components/pictures/ChoiceCard';
import { ImportSteps } from '@/components/pictures/ImportSteps';
import { PictureSources } from '@/components/pictures/PictureSources';
import { AppText } from '@/components/shared/AppText';
import { TextField } from '@/components/shared/TextField';
import { useNewProject } from '@/hooks/pictures/useNewProject';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics } from '@/theme';

export const NewProjectForm: React.FC = () => {
  const { typedName, nameError, pictureImport, handleName, handleMap, handleBegin } =
    useNewProject();
  const isLandscape = useIsLandscape();
  const sectionStyle = [styles.section, isLandscape && styles.column];
  return (
    <View style={[styles.form, !isLandscape && styles.narrowForm]}>
      <View style={styles.narrowForm}>
        <TextField
          label="Name"
          value={typedName}
          error={nameError}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={handleName}
        />
      </View>
      <ImportSteps flow={pictureImport} />
      <View style={[styles.sections, isLandscape && styles.row]}>
        <View style={sectionStyle}>
          <AppText variant="secondary" style={styles.caption}>
            Measure a plan, a photo or a micrograph
          </AppText>
          <PictureSources disabled={nameError !== null} onPick={pictureImport.handlePick} />
        </View>
        <View style={sectionStyle}>
          <AppText variant="secondary" style={styles.caption}>
            Measure a lawn, a lot or a field
          </AppText>
          <ChoiceCard
            label="Map"
            icon="satellite-alt"
            detail="Satellite view, to scale"
            disabled={nameError !== null}
            onPress={handleMap}
          />
          <MeasurementsCard disabled={nameError !== null} onChoose={handleBegin} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  form: { width: '100%', alignSelf: 'center', gap: metrics.gap },
  narrowForm: { maxWidth: metrics.formWidth },
  sections: { gap: metrics.gap },
  section: { gap: metrics.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  caption: { marginTop: metrics.gap, marginBottom: -4 },
});
