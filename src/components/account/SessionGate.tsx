import React from 'react';

export const SessionGate: React.FC<React.PropsWithChildren> = ({ children }) => children; // SLOT
