import React from 'react';

export const SaveIndicator: React.FC = () => null; // SLOT
