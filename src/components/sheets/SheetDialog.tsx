import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { MenuRow } from '@/components/shared/MenuRow';
import { TextField } from '@/components/shared/TextField';
import { useSheetForm } from '@/hooks/sheets/useSheetForm';

/** Edits the active sheet's name, date and position. */
export const SheetDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const {
    fields,
    nameError,
    dateError,
    dateNote,
    sheetCount,
    handleChange,
    handleSave,
    handleDelete,
  } = useSheetForm(onClose);
  const { index } = fields;
  return (
    <Dialog
      title="Sheet"
      actions={[{ label: 'Save', onPress: handleSave }]}
      confirmsDiscard
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={fields.name}
        error={nameError}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(name) => handleChange({ name })}
        onSubmitEditing={handleSave}
      />
      <TextField
        label="Date"
        placeholder="YYYY-MM-DD"
        value={fields.date}
        error={dateError}
        note={dateNote}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(date) => handleChange({ date })}
        onSubmitEditing={handleSave}
      />
      {sheetCount > 1 && (
        <>
          <View style={styles.position}>
            <AppText aria-live="polite" style={styles.positionText}>
              Position {index + 1} of {sheetCount}
            </AppText>
            <IconButton
              label="Move left"
              icon="arrow-back"
              disabled={index === 0}
              onPress={() => handleChange({ index: index - 1 })}
            />
            <IconButton
              label="Move right"
              icon="arrow-forward"
              disabled={index === sheetCount - 1}
              onPress={() => handleChange({ index: index + 1 })}
            />
          </View>
          <MenuRow label="Delete sheet" icon="delete" danger onPress={handleDelete} />
        </>
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  position: { flexDirection: 'row', alignItems: 'center' },
  positionText: { flex: 1 },
});
