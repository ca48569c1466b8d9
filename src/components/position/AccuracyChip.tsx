import React from 'react';

export const AccuracyChip: React.FC = () => null; // SLOT
