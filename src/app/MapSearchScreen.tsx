import React from 'react';

export const MapSearchScreen: React.FC = () => null; // SLOT
