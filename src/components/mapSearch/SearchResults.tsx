import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { MenuRow } from '@/components/shared/MenuRow';
import { Notice } from '@/components/shared/Notice';
import { Progress } from '@/components/shared/Progress';
import type { PlaceSearch } from '@/hooks/map/usePlaceSearch';
import type { FailureKind } from '@/types/account.types';

/** Renders nothing for a search that is idle or has failed. */
export const SearchResults: React.FC<{ search: PlaceSearch }> = ({ search }) => {
  const { outcome } = search;
  if (outcome.status === 'searching') return <Progress label="Searching…" />;
  if (outcome.status === 'opaqueLink') {
    return (
      <Notice
        icon="link-off"
        title="This link holds no position"
        detail="Open it in a browser, then copy the full link or the coordinates."
      />
    );
  }
  if (outcome.status === 'answered') {
    return outcome.places.length === 0 ? (
      <Notice
        icon="search-off"
        title="No results"
        detail="Check the spelling, add the town, or type the latitude and longitude."
      />
    ) : (
      <>
        {outcome.places.map((found, index) => (
          <MenuRow
            key={index}
            icon="place"
            label={found.formattedAddress}
            onPress={() => search.handleChoose(found)}
          />
        ))}
        <AppText variant="caption">{outcome.places[0].credit}</AppText>
      </>
    );
  }
  return null;
};

const FAILURES: Partial<Record<FailureKind, { title?: string; detail: string }>> = {
  limited: { title: 'Too many searches', detail: 'Try again in a minute.' },
  rejected: { title: "That can't be searched for", detail: 'Try a shorter address.' },
  unavailable: { detail: 'The address service is not answering.' },
};

interface SearchFailureProps extends React.PropsWithChildren {
  kind: FailureKind | null;
  /** What the user can do without the address service. */
  alternative: string;
}

export const SearchFailure: React.FC<SearchFailureProps> = ({ kind, alternative, children }) => {
  const failure = kind && FAILURES[kind];
  return (
    <Notice
      title={failure?.title ?? 'Map search needs a connection'}
      detail={failure ? `${failure.detail} ${alternative}` : alternative}
    >
      {children}
    </Notice>
  );
};
