import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { TileChoice } from '@/components/shared/TileChoice';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { palette } from '@/theme';
import type { Survey, SurveyChoices, SurveyUnit } from '@/types/survey.types';

const UNITS: Record<Survey['kind'], SurveyUnit[]> = {
  deed: ['feet', 'metres', 'chains', 'rods', 'links'],
  siteGrid: ['feet', 'metres'],
};

interface SurveyChoiceFieldsProps {
  survey: Survey;
  onChoose: (choices: SurveyChoices) => void;
}

/** Asks about each thing that the text leaves open. */
export const SurveyChoiceFields: React.FC<SurveyChoiceFieldsProps> = ({ survey, onChoose }) => {
  const { kind, choices, parcelCount } = survey;
  return (
    <>
      {choices.parcelIndex !== undefined && (
        <View style={styles.choice}>
          <AppText variant="secondary" color={palette.action}>
            {`The text has ${parcelCount} parcels. Only the chosen one is measured, with no exception deducted.`}
          </AppText>
          <TileChoice
            label="Parcel"
            options={Array.from({ length: parcelCount }, (_, index) => index)}
            value={choices.parcelIndex}
            nameOf={(index) => `Parcel ${index + 1}`}
            onChange={(parcelIndex) => onChoose({ parcelIndex })}
          />
        </View>
      )}
      {choices.unit !== undefined && (
        <View style={styles.choice}>
          <AppText variant="secondary">Numbers without a unit are in</AppText>
          <TileChoice
            label="Unit"
            layout="row"
            options={UNITS[kind]}
            value={choices.unit}
            onChange={(unit) => onChoose({ unit })}
          />
        </View>
      )}
      {choices.isNorthingFirst !== undefined && (
        <ToggleRow
          label="Northing comes first"
          value={choices.isNorthingFirst}
          onChange={(isNorthingFirst) => onChoose({ isNorthingFirst })}
        />
      )}
      {choices.hasPackedAngles !== undefined && (
        <ToggleRow
          label="Angles are D.MMSS"
          detail="30.1510 means 30°15′10″"
          value={choices.hasPackedAngles}
          onChange={(hasPackedAngles) => onChoose({ hasPackedAngles })}
        />
      )}
      {choices.isAdjusted !== undefined && (
        <ToggleRow
          label="Adjust by the compass rule"
          value={choices.isAdjusted}
          onChange={(isAdjusted) => onChoose({ isAdjusted })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  choice: { gap: 4 },
});
