import React from 'react';

import { HelpCard } from '@/components/help/HelpCard';
import { HELP_TOPICS } from '@/components/help/helpTopics';
import { Page } from '@/components/shared/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export const HelpScreen: React.FC = () => (
  <Page title="Help" onBack={useAppNavigation().goBack}>
    {HELP_TOPICS.map((topic, index) => (
      <HelpCard key={topic.title} topic={topic} startsExpanded={index === 0} />
    ))}
  </Page>
);
