import React from 'react';

export const SelectionActions: React.FC = () => null; // SLOT
