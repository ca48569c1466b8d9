import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useRoomBetweenRails } from '@/components/canvas/SelectionEditor/useRoomBetweenRails';
import { RailButton } from '@/components/shared/IconButton';
import { Rail } from '@/components/stage/Rail';
import { TOOLS, toolsIn } from '@/core/editing/toolTable';
import { useToolChoice } from '@/hooks/editing/useToolChoice';
import { metrics } from '@/theme';
import type { ToolId } from '@/types/editing.types';

import { ToolFlyout } from './ToolFlyout';

/** For the tools whose label is too long for a button. */
const CAPTIONS: Partial<Record<ToolId, string>> = {
  constrained: 'Angle',
  select: 'Select',
  outline: 'Auto',
};

export const ToolRail = React.memo(function ToolRail() {
  const { tool, railTools, moreTools, isFlyoutOpen, handleChoose, handleToggleFlyout } =
    useToolChoice();
  const { railLayout, clearsCredits } = useRoomBetweenRails();
  if (railLayout === 'hidden') return null;
  const shownTools = railLayout === 'rows' ? toolsIn('rail') : railTools;
  const isOnRail = shownTools.includes(tool);
  return (
    <>
      {isFlyoutOpen && (
        <ToolFlyout
          tools={moreTools}
          current={tool}
          onChoose={handleChoose}
          onClose={handleToggleFlyout}
        />
      )}
      <Rail side={railLayout === 'rows' ? 'top' : 'left'} clearsCredits={clearsCredits}>
        {shownTools.map((id) =>
          // While the list shows a tool, the rail does not, so that its name is unique.
          isFlyoutOpen && moreTools.includes(id) ? (
            <View key={id} style={styles.spacer} />
          ) : (
            <RailButton
              key={id}
              label={TOOLS[id].label}
              caption={CAPTIONS[id] ?? TOOLS[id].label}
              icon={TOOLS[id].icon}
              active={id === tool}
              onPress={() => handleChoose(id)}
            />
          ),
        )}
        <RailButton
          label="More tools"
          caption="Tools"
          icon={isOnRail ? 'more-horiz' : TOOLS[tool].icon}
          active={!isOnRail}
          repeatable={false}
          aria-expanded={isFlyoutOpen}
          onPress={handleToggleFlyout}
        />
      </Rail>
    </>
  );
});

const styles = StyleSheet.create({
  spacer: { width: metrics.target, height: metrics.target },
});
