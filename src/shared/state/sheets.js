import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** The mounted sheets ({ id, parentId }), oldest first. A sheet inside another has a `parentId`. */
export const sheetsSlice = createSlice({
  name: 'sheets',
  initialState: [],
  reducers: {
    sheetMounted: (sheets, { payload: sheet }) => [...sheets, sheet],
    sheetUnmounted: (sheets, { payload: id }) => sheets.filter((sheet) => sheet.id !== id),
  },
});

export const { sheetMounted, sheetUnmounted } = sheetsSlice.actions;

export function useMountedSheets() {
  return useSelector((state) => state.sheets);
}
