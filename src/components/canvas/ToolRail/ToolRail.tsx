import React from 'react';

export const ToolRail: React.FC = () => null; // SLOT
