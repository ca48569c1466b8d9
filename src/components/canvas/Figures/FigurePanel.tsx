import React from 'react';

export const FigurePanel: React.FC = () => null; // SLOT
