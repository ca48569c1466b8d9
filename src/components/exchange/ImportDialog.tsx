import React from 'react';

export const ImportDialog: React.FC<{ onClose: () => void }> = () => null; // SLOT
