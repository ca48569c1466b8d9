import React, { useState } from 'react';

import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { parseCoordinates } from '@/core/parsing/parseCoordinates';
import { writeCompassPlace, writePlace } from '@/core/parsing/writePlace';
import { palette } from '@/theme';
import type { LatLng } from '@/types/geometry.types';

interface CoordinatesFieldProps {
  place: LatLng;
  onApply: (place: LatLng) => void;
}

/** Shows a map vertex's coordinates, and takes new ones in any spelling. */
export const CoordinatesField: React.FC<CoordinatesFieldProps> = ({ place, onApply }) => {
  const shown = writePlace(place);
  // What was typed belongs to one place, and lapses once the vertex moves or another is selected.
  const [typed, setTyped] = useState<{ over: string; text: string } | null>(null);
  const text = typed?.over === shown ? typed.text : shown;
  const parsed = text === shown ? null : parseCoordinates(text);

  const handleApply = (): void => {
    if (!parsed?.ok) return;
    setTyped(null);
    onApply(parsed.value);
  };

  return (
    <TextField
      label="Coordinates"
      value={text}
      error={parsed?.ok === false ? parsed.reason : null}
      note={parsed?.ok ? writeCompassPlace(parsed.value) : null}
      autoCapitalize="none"
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      onChangeText={(next) => setTyped({ over: shown, text: next })}
      onSubmitEditing={handleApply}
      trailing={
        <IconButton
          label="Apply"
          icon="check"
          color={palette.action}
          disabled={!parsed?.ok}
          onPress={handleApply}
        />
      }
    />
  );
};
