import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The message is an object, so that showing the same text again is a change of state. */
type ToastState = { message: string } | null;

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastState,
  reducers: {
    showToast: (_, { payload: message }: PayloadAction<string>) => ({ message }),
    dismissToast: () => null,
  },
});

export const { showToast, dismissToast } = toastSlice.actions;
