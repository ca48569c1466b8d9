import React from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface AlertTextProps extends React.ComponentProps<typeof AppText> {
  message: string;
}

/** Text that screen readers announce when it appears or `message` changes. */
export const AlertText: React.FC<AlertTextProps> = ({ message, ...textProps }) => {
  useAnnouncement(message);
  return (
    <AppText role="alert" {...textProps}>
      {message}
    </AppText>
  );
};
