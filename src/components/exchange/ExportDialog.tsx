import React from 'react';

export const ExportDialog: React.FC<{ onClose: () => void }> = () => null; // SLOT
