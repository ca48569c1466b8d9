import React from 'react';

import { useRoomBetweenRails } from '@/components/canvas/SelectionEditor/useRoomBetweenRails';
import { RailButton } from '@/components/shared/IconButton';
import { Rail } from '@/components/stage/Rail';
import { TOOLS, toolsIn } from '@/core/editing/toolTable';
import { useToolChoice } from '@/hooks/editing/useToolChoice';

import { ToolFlyout } from './ToolFlyout';

export const ToolRail = React.memo(function ToolRail() {
  const { tool, moreTools, isFlyoutOpen, handleChoose, handleToggleFlyout } = useToolChoice();
  const { railLayout } = useRoomBetweenRails();
  if (railLayout === 'hidden') return null;
  const isOnRail = TOOLS[tool].group === 'rail';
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
      <Rail side={railLayout === 'rows' ? 'top' : 'left'}>
        {toolsIn('rail').map((id) => (
          <RailButton
            key={id}
            label={TOOLS[id].label}
            icon={TOOLS[id].icon}
            active={id === tool}
            onPress={() => handleChoose(id)}
          />
        ))}
        <RailButton
          label="More tools"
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
