import React from 'react';

export const SignInButton: React.FC = () => null; // SLOT
