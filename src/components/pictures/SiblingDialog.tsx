import React from 'react';

export const SiblingDialog: React.FC<{ onClose: () => void }> = () => null; // SLOT
