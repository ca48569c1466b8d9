import React from 'react';

export const ResultsScreen: React.FC = () => null; // SLOT
