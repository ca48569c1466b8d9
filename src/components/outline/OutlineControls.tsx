import React from 'react';

export const OutlineControls: React.FC = () => null; // SLOT
