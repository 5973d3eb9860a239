import { GoogleOneTapSignIn, isSuccessResponse, statusCodes } from 'react-native-nitro-google-signin';
import { AppError } from '@utils/errors';

/** Only the production entry imports this module, because Expo Go does not contain its native code. */
export function createGoogleSignIn({ webClientId, iosClientId }) {
  const configureClient = () => GoogleOneTapSignIn.configure({ webClientId, iosClientId });

  return {
    /** Returns a Google ID token, or null when the user cancels. */
    async requestIdToken() {
      try {
        configureClient();
        await GoogleOneTapSignIn.checkPlayServices();
        const response = await GoogleOneTapSignIn.presentExplicitSignIn();
        return isSuccessResponse(response) ? response.data.idToken : null;
      } catch (error) {
        if (error.code === statusCodes.SIGN_IN_CANCELLED) return null;
        throw new AppError('google_unavailable', `Google sign-in failed: ${error.message}`, { cause: error });
      }
    },

    async signOut() {
      configureClient();
      await GoogleOneTapSignIn.signOut();
    },
  };
}
