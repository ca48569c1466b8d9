import React from 'react';

export const SelectionEditor: React.FC = () => null; // SLOT
