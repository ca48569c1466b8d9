import React from 'react';

export const BackupCard: React.FC = () => null; // SLOT
