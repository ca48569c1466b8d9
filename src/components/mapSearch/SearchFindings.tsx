import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { MenuRow } from '@/components/shared/MenuRow';
import { Notice } from '@/components/shared/Notice';
import { Progress } from '@/components/shared/Progress';
import { useServices } from '@/contexts/ServicesContext';
import type { MapSearch } from '@/hooks/map/useMapSearch';
import { useSignal } from '@/hooks/useSignal';
import { effects, metrics, palette } from '@/theme';
import type { FailureKind } from '@/types/account.types';

const NEEDS_CONNECTION = 'Map search needs a connection';
const OTHER_WAYS = 'You can still type coordinates, or measure on an image.';

const FAILURES: Partial<Record<FailureKind, { title: string; detail: string }>> = {
  limited: { title: 'Too many searches', detail: `Try again in a minute. ${OTHER_WAYS}` },
  rejected: { title: "That can't be searched for", detail: 'Try a shorter address.' },
  unavailable: {
    title: NEEDS_CONNECTION,
    detail: `The address service is not answering. ${OTHER_WAYS}`,
  },
};

function findingsOf(
  { search, place, pictureImport }: MapSearch,
  isOnline: boolean,
): React.ReactNode {
  const { outcome } = search;
  if (outcome.status === 'searching') return <Progress label="Searching…" />;
  if (outcome.status === 'opaqueLink') {
    return (
      <Notice
        icon="link-off"
        title="This link holds no position"
        detail="Open it in a browser, then copy the full link or the coordinates."
      />
    );
  }
  if (outcome.status === 'answered') {
    return outcome.places.length === 0 ? (
      <Notice
        icon="search-off"
        title="No results"
        detail="Check the spelling, add the town, or type the latitude and longitude."
      />
    ) : (
      <>
        {outcome.places.map((found, index) => (
          <MenuRow
            key={index}
            icon="place"
            label={found.formattedAddress}
            onPress={() => search.handleChoose(found)}
          />
        ))}
        <AppText variant="caption">{outcome.places[0].credit}</AppText>
      </>
    );
  }
  if (outcome.status !== 'failed' && (isOnline || place)) return null;
  const words = outcome.status === 'failed' && outcome.kind && FAILURES[outcome.kind];
  return (
    <Notice title={NEEDS_CONNECTION} detail={OTHER_WAYS} {...words}>
      <ActionButton
        label="Image"
        icon="image"
        look="outlined"
        onPress={() => pictureImport.handlePick('files')}
      />
    </Notice>
  );
}

/** What a search has come to, on a sheet over the top of the map. */
export const SearchFindings: React.FC<{ flow: MapSearch }> = ({ flow }) => {
  const findings = findingsOf(flow, useSignal(useServices().device.online));
  return (
    findings && (
      <View style={styles.room}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={styles.content}
        >
          {findings}
        </ScrollView>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  // The bottom clears the map's credits.
  room: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 36, pointerEvents: 'box-none' },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: metrics.dialogWidth,
    alignSelf: 'center',
    borderBottomLeftRadius: metrics.radius,
    borderBottomRightRadius: metrics.radius,
    backgroundColor: palette.navy,
    ...effects.floating,
  },
  content: { gap: 6, padding: metrics.gap },
});
