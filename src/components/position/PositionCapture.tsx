import React from 'react';

export const PositionCapture: React.FC = () => null; // SLOT
