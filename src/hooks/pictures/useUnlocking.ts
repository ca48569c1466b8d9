import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { faultOf, needsPassword } from '@/core/pictures/PictureFault';

interface Unlocking {
  password: string;
  error: string | null;
  isChecking: boolean;
  handleType: (password: string) => void;
  handleSubmit: () => void;
}

export function useUnlocking(pdfUri: string, onUnlocked: (pageCount: number) => void): Unlocking {
  const { openPdf } = useServices();
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isChecking, setChecking] = useState(false);

  function handleType(text: string): void {
    setPassword(text);
    setError(null);
  }

  async function handleSubmit(): Promise<void> {
    if (password === '') return setError('Enter the password');
    setChecking(true);
    await openPdf(pdfUri, { password }).then(onUnlocked, (refusal: unknown) =>
      setError(needsPassword(refusal) ? 'Wrong password. Try again.' : faultOf(refusal).title),
    );
    setChecking(false);
  }

  return { password, error, isChecking, handleType, handleSubmit };
}
