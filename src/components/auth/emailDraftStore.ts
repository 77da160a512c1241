import { createStore } from 'zustand/vanilla';

/** Carries the typed address from sign-in to the password reset, which keeps it out of route params. */
export const emailDraftStore = createStore(() => ({ email: '' }));
