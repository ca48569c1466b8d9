import React from 'react';

export const LayerStrip: React.FC = () => null; // SLOT
