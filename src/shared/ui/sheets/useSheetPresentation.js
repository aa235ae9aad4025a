import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { useDispatch } from 'react-redux';
import { sheetMounted, sheetUnmounted, useMountedSheets } from '../../state/sheets';

// An unmounted Modal does not report when its dismissal has finished.
const DISMISSAL_DELAY_MS = 100;

export const ParentSheetIdContext = createContext(null);

function useHasScreenBlurred() {
  const navigation = useContext(NavigationContext);
  const [hasBlurred, setHasBlurred] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setHasBlurred(true)), [navigation]);
  return hasBlurred;
}

/**
 * iOS cannot present a Modal while one that is not its ancestor is presented. So a sheet calls
 * `onClose` when another replaces it or its screen loses focus, and a replacement waits for that.
 */
export function useSheetPresentation(onClose) {
  const dispatch = useDispatch();
  const id = useId();
  const parentId = useContext(ParentSheetIdContext);
  const sheets = useMountedSheets();
  const hasScreenBlurred = useHasScreenBlurred();
  const [isVisible, setIsVisible] = useState(parentId !== null || sheets.length === 0);
  const closeSheet = useEffectEvent(() => onClose());

  const index = sheets.findIndex((sheet) => sheet.id === id);
  const isReplaced = index >= 0 && sheets.slice(index + 1).some((sheet) => !sheet.parentId);
  // Dismissing a view controller that presents another would dismiss only the presented one.
  const hasChildSheet = sheets.some((sheet) => sheet.parentId === id);
  const shouldClose = (hasScreenBlurred || isReplaced) && !hasChildSheet;

  useEffect(() => {
    dispatch(sheetMounted({ id, parentId }));
    return () => dispatch(sheetUnmounted(id));
  }, [dispatch, id, parentId]);

  useEffect(() => {
    if (shouldClose) closeSheet();
  }, [shouldClose]);

  useEffect(() => {
    if (isVisible) return undefined;
    const timeoutId = setTimeout(() => setIsVisible(true), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isVisible]);

  return { id, isVisible };
}
