import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

/** The state of a SearchField. `searchQuery` is its text, trimmed and debounced. */
export function useSearch() {
  const [text, setText] = useState('');
  return {
    searchQuery: useDebouncedValue(text.trim()),
    searchFieldProps: { value: text, onChange: setText },
    clearSearch: () => setText(''),
  };
}
