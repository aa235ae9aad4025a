import { createContext, useContext, useEffect } from 'react';

// Android reports a Modal as shown before its window has the input focus.
const FOCUS_DELAY_MS = 200;

/** Whether the enclosing sheet's Modal is shown. It is null outside a sheet. */
export const SheetShownContext = createContext(null);

/**
 * `autoFocus` opens no keyboard inside an Android Modal. So in a sheet this focuses `inputRef`
 * once the sheet is shown. Returns the `autoFocus` to pass to the TextInput.
 */
export function useSheetAutoFocus(inputRef, autoFocus) {
  const isSheetShown = useContext(SheetShownContext);

  useEffect(() => {
    if (!autoFocus || !isSheetShown) return undefined;
    const timeoutId = setTimeout(() => inputRef.current.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [autoFocus, isSheetShown, inputRef]);

  return autoFocus && isSheetShown === null;
}
