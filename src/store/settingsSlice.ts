import type { Language } from '@domain/enums';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { language: Language } = { language: 'en' };

export const { actions: settingsActions, reducer: settingsReducer } = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setLanguage(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
});
