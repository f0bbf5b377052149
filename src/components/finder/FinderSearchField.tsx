import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/places/usePlaceSearch';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import {
  activateSearchField,
  applySearchText,
  deactivateSearchField,
  setSearchText,
  submitQuery,
  useFinderStore,
} from '../../stores/finderStore';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';
import { Column } from '../common/Stack';

const CLOSE_BUTTON = (
  <IconButton
    icon="arrow-left"
    label="Close search"
    variant="plain"
    onPress={deactivateSearchField}
  />
);

export function FinderSearchField({ isFloating }: { isFloating: boolean }): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const isNarrow = useIsNarrowScreen();
  const searchText = useFinderStore((state) => state.searchText);
  const isActive = useFinderStore((state) => state.isSearchFieldActive);
  const scheduleSearch = useDebouncedCallback(applySearchText, SEARCH_DEBOUNCE_MS);

  useEffect(() => {
    if (!isActive) {
      inputRef.current?.blur();
    }
  }, [isActive]);

  return (
    <Column isFlexible>
      <SearchField
        ref={inputRef}
        label="Search places"
        placeholder={isNarrow ? 'Search places' : 'Search trails, camps, water'}
        isFloating={isFloating}
        leading={isActive ? CLOSE_BUTTON : undefined}
        value={searchText}
        onFocus={activateSearchField}
        onChangeText={(text) => {
          setSearchText(text);
          scheduleSearch();
        }}
        onSubmitEditing={() => submitQuery(searchText)}
      />
    </Column>
  );
}
