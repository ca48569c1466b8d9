import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Progress } from '@/components/shared/Progress';
import type { Library } from '@/hooks/projects/useLibrary';
import { palette } from '@/theme';

const NO_PROJECTS = {
  icon: 'square-foot',
  title: 'No projects yet',
  advice:
    'Start one from a photo, a PDF plan or a map. If you have a backup, restore it in Settings.',
} as const;

const NO_MATCHES = {
  icon: 'search-off',
  title: 'No project has that name',
  advice: 'Try fewer letters, or clear the search.',
} as const;

export const EmptyShelf: React.FC<{ library: Library }> = ({ library }) => {
  const { status, hasProjects, unread } = library;
  if (status === 'loading') return <Progress label="Reading your projects…" />;
  if (!hasProjects && (status === 'failed' || unread.length > 0)) return null;
  const { icon, title, advice } = hasProjects ? NO_MATCHES : NO_PROJECTS;
  return (
    <View style={styles.empty}>
      <Icon name={icon} color={palette.sky} size={56} />
      <AppText variant="heading" style={styles.words}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.words}>
        {advice}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  words: { maxWidth: 300, textAlign: 'center' },
});
