import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '@/components/shared/AlertText';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import { metrics, palette } from '@/theme';
import type { ImageryProblem } from '@/types/basemap.types';
import type { StageView } from '@/types/stage.types';

const NOTICES = {
  offline: 'Map unavailable offline',
  unkeyed: 'No imagery: this app has no map key',
  refused: 'No imagery: the map key was refused',
  limited: 'Map usage limit reached. Retrying…',
  unreachable: "Can't reach the map. Retrying…",
  captivePortal: "Can't reach the map. Sign in to this Wi-Fi network",
  undrawable: 'No imagery: this browser lacks WebGL',
} as const satisfies Record<ImageryProblem, string>;

const Strip: React.FC<{ view: StageView }> = ({ view }) => {
  const { imagery, problem } = useSignal(useServices().imageryOf(view.settled));
  return (
    <View style={[styles.strip, imagery && styles.besideRail]}>
      {problem && (
        <View style={styles.notice}>
          <Icon
            name={problem === 'offline' ? 'cloud-off' : 'warning'}
            color={palette.navy}
            size={16}
          />
          <AlertText
            message={NOTICES[problem]}
            variant="caption"
            color={palette.navy}
            style={styles.words}
          />
        </View>
      )}
      {imagery && (
        <View style={styles.credits}>
          <AppText variant="caption" color={palette.white} style={styles.credit}>
            {imagery.provider}
          </AppText>
          <AppText variant="caption" color={palette.white} style={[styles.credit, styles.words]}>
            {imagery.credit}
          </AppText>
        </View>
      )}
    </View>
  );
};

/** Along the bottom of a stage: why there is no imagery, and whose the imagery is. */
export const MapNotices: React.FC<{ view: StageView }> = ({ view }) => {
  const isMeasured = useSignalPart(view.settled, ({ size }) => size.width > 0);
  return isMeasured && <Strip view={view} />;
};

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 10, right: 6, bottom: 5, gap: 4, pointerEvents: 'none' },
  // A long credit grows upwards, and nothing may cover it.
  besideRail: { right: metrics.target + 16 },
  notice: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 13,
    backgroundColor: palette.warning,
  },
  // The provider's name offsets the copyright text horizontally, past the left rail.
  credits: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  credit: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: palette.overStage,
  },
  words: { flexShrink: 1 },
});
