import React from 'react';

export const ProjectsScreen: React.FC = () => null; // SLOT
