import React from 'react';

export const AccountCards: React.FC = () => null; // SLOT
