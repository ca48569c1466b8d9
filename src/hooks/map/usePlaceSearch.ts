import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { failureKindOf } from '@/core/account/BackendFailure';
import { parseCoordinates } from '@/core/parsing/parseCoordinates';
import { parseMapLink } from '@/core/parsing/parseMapLink';
import { writePlace } from '@/core/parsing/writePlace';
import type { FailureKind, GeocodedPlace } from '@/types/account.types';
import type { FoundPlace } from '@/types/basemap.types';

type SearchOutcome =
  | { status: 'idle' | 'searching' | 'opaqueLink' }
  | { status: 'answered'; places: GeocodedPlace[] }
  | { status: 'failed'; kind: FailureKind | null };

export interface PlaceSearch {
  text: string;
  outcome: SearchOutcome;
  handleType: (text: string) => void;
  handleSearch: () => void;
  handleChoose: (place: GeocodedPlace) => void;
  handleDismiss: () => void;
}

const IDLE: SearchOutcome = { status: 'idle' };

export function usePlaceSearch(onFound: (place: FoundPlace) => void): PlaceSearch {
  const { geocode, device } = useServices();
  const [text, setText] = useState('');
  const [outcome, setOutcome] = useState(IDLE);
  const latestSearch = useRef(0);
  const query = text.trim();

  function handleDismiss(): void {
    latestSearch.current++;
    setOutcome(IDLE);
  }

  async function handleSearch(): Promise<void> {
    if (query === '') return;
    Keyboard.dismiss();
    handleDismiss();
    const coordinates = parseCoordinates(query);
    if (coordinates.ok) return onFound({ ...coordinates.value, query, formattedAddress: null });

    const link = parseMapLink(query);
    if (link?.kind === 'opaque') return setOutcome({ status: 'opaqueLink' });
    if (link?.kind === 'position') {
      return onFound({
        ...link.position,
        query: writePlace(link.position),
        formattedAddress: null,
      });
    }

    const thisSearch = latestSearch.current;
    setOutcome({ status: 'searching' });
    const answer = await geocode(link?.address ?? query).then(
      (places): SearchOutcome => ({ status: 'answered', places }),
      (error: unknown): SearchOutcome => ({ status: 'failed', kind: failureKindOf(error) }),
    );
    if (thisSearch === latestSearch.current) setOutcome(answer);
  }

  const retryOnReconnect = useEffectEvent(() => {
    if (device.online.get() && outcome.status === 'failed') void handleSearch();
  });
  useEffect(() => device.online.subscribe(() => retryOnReconnect()), [device.online]);

  return {
    text,
    outcome,
    handleSearch,
    handleDismiss,
    handleType(typed) {
      setText(typed);
      handleDismiss();
    },
    handleChoose({ lat, lng, formattedAddress }) {
      handleDismiss();
      onFound({ lat, lng, query, formattedAddress });
    },
  };
}
