import React from 'react';

export const NewProjectScreen: React.FC = () => null; // SLOT
