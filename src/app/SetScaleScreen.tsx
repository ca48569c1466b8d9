import React from 'react';

export const SetScaleScreen: React.FC = () => null; // SLOT
