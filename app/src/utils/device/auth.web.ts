import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  browserPopupRedirectResolver,
  connectAuthEmulator,
  GoogleAuthProvider,
  initializeAuth,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithPopup,
  signOut,
} from 'firebase/auth';
import { providerOptions } from './provider';
import type { ConnectAuth } from './types';

export const connectAuth: ConnectAuth = ({ firebase, sign_in_provider, auth_emulator_url }) => {
  const auth = initializeAuth(initializeApp(firebase), {
    persistence: browserLocalPersistence,
    // The resolver loads a script from Google. Safari needs it loaded before the tap, and local mode not at all.
    popupRedirectResolver: auth_emulator_url ? undefined : browserPopupRedirectResolver,
  });
  if (auth_emulator_url) connectAuthEmulator(auth, auth_emulator_url, { disableWarnings: true });

  return {
    watch: (listener) => onAuthStateChanged(auth, listener),
    signInWithProvider: () =>
      signInWithPopup(auth, providerOptions(new OAuthProvider(sign_in_provider), sign_in_provider)),
    signInWithClaims: (claims) => signInWithCredential(auth, GoogleAuthProvider.credential(claims)),
    async getToken(uid, forceRefresh) {
      await auth.authStateReady();
      return auth.currentUser?.uid === uid ? auth.currentUser.getIdToken(forceRefresh) : null;
    },
    signOut: () => signOut(auth),
  };
};
