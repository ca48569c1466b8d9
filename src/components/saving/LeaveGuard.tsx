import React from 'react';

export const LeaveGuard: React.FC = () => null; // SLOT
