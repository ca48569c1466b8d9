import React from 'react';

export const RecoveryBoundary: React.FC<React.PropsWithChildren> = ({ children }) => children; // SLOT
