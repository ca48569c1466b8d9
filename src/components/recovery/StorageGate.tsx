import React from 'react';

export const StorageGate: React.FC<React.PropsWithChildren> = ({ children }) => children; // SLOT
