import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { cardStyles } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useProjectFacts } from '@/hooks/projects/useProjectFacts';
import { metrics, palette } from '@/theme';
import type { ProjectSummary } from '@/types/storage.types';

import { CoverThumbnail } from './CoverThumbnail';
import type { DialogState } from './ProjectDialogs';
import { SwipeToDelete } from './SwipeToDelete';

const SOURCE_ICONS = { image: 'image', map: 'map', grid: 'grid-on' } as const;
const MARK_COLORS = { 'Not saved': palette.errorOnNavy, 'Last opened': palette.action };

interface ProjectCardProps {
  project: ProjectSummary;
  busy: boolean;
  onOpen: (project: ProjectSummary) => void;
  onShowDialog: (dialog: DialogState) => void;
}

/** Memoised, because each render rebuilds the swipe gesture. */
export const ProjectCard = React.memo<ProjectCardProps>(function ProjectCard({
  project,
  busy,
  onOpen,
  onShowDialog,
}) {
  const { name, source } = project;
  const { sourceName, area, warnings, updated, mark } = useProjectFacts(project);
  const label = [name, `${source} project`, area, updated, mark, ...warnings]
    .filter(Boolean)
    .join(', ');
  return (
    <SwipeToDelete onDelete={() => onShowDialog({ kind: 'delete', projects: [project] })}>
      <View style={[cardStyles.card, styles.card]}>
        <Touchable
          label={label}
          accessibilityHint={sourceName}
          disabled={busy}
          onPress={() => onOpen(project)}
          style={styles.opener}
        >
          <CoverThumbnail cover={project.cover} fallbackIcon={SOURCE_ICONS[source]} busy={busy} />
          <View style={styles.words}>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="secondary" color={palette.white}>
              {area}
            </AppText>
            <View style={styles.iconLine}>
              <Icon name={SOURCE_ICONS[source]} size={16} color={palette.sky} />
              <AppText variant="caption" numberOfLines={2} style={styles.iconText}>
                {sourceName}
              </AppText>
            </View>
            {warnings.map((warning) => (
              <View key={warning} style={styles.iconLine}>
                <Icon name="warning-amber" size={16} color={palette.action} />
                <AppText variant="caption" color={palette.action} style={styles.iconText}>
                  {warning}
                </AppText>
              </View>
            ))}
            <View style={styles.footnotes}>
              <AppText variant="caption">{updated}</AppText>
              {mark && (
                <AppText variant="caption" color={MARK_COLORS[mark]}>
                  {mark}
                </AppText>
              )}
            </View>
          </View>
        </Touchable>
        <IconButton
          label={`More for ${name}`}
          icon="more-vert"
          disabled={busy}
          onPress={() => onShowDialog({ kind: 'menu', project })}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingVertical: metrics.gap,
    paddingLeft: metrics.gap,
  },
  iconLine: { flexDirection: 'row', gap: 4 },
  iconText: { flex: 1 },
  words: { flex: 1, gap: 2 },
  footnotes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: metrics.gap },
});
