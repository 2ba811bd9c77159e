import { GOOGLE_REDIRECT_PATH } from '../services/googleAuthorization';

/** Android also delivers the Google redirect as a link, which must not leave the sign-in screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${GOOGLE_REDIRECT_PATH}?`) ? null : path;
}
