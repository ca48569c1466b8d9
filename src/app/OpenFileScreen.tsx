import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import React, { useState } from 'react';

import { IncomingBackup } from '@/components/incoming/IncomingBackup';
import { IncomingBoundaries } from '@/components/incoming/IncomingBoundaries';
import { IncomingPicture } from '@/components/incoming/IncomingPicture';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { Progress } from '@/components/shared/Progress';
import { useReceivedFile } from '@/hooks/incoming/useReceivedFile';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import type { Routes } from '@/types/navigation.types';

type OpenFileScreenProps = NativeStackScreenProps<Routes, 'OpenFile'>;

export const OpenFileScreen: React.FC<OpenFileScreenProps> = ({
  navigation,
  route: { params },
}) => {
  const received = useReceivedFile(params.url);
  const hasProject = useAppSelector((state) => selectOpenProject(state) !== null);
  const [opensImmediately] = useState(!hasProject && !params.mayBeRedelivered);
  return (
    <Page title="Open file" onBack={navigation.goBack}>
      {received.kind === 'loading' && <Progress label="Reading…" />}
      {received.kind === 'unreadable' && (
        <Notice
          title="Couldn't read this file"
          detail="Open it again from the other app, or save it on this device and pick it in Ambit."
        />
      )}
      {'file' in received && (
        <Card title={received.file.name}>
          {received.kind === 'picture' && (
            <IncomingPicture file={received.file} opensImmediately={opensImmediately} />
          )}
          {received.kind === 'boundaries' && (
            <IncomingBoundaries file={received.file} opensImmediately={opensImmediately} />
          )}
          {received.kind === 'backup' && <IncomingBackup file={received.file} />}
        </Card>
      )}
    </Page>
  );
};
