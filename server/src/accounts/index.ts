import type { Feature } from '../feature';
import { forgetExpiredCodes } from './codes';
import { serveProfile } from './profile';
import { serveSignIn } from './signIn';

/** `holdingUserData` are the features that an export and a deletion must reach. */
export function accounts(holdingUserData: Feature[]): Feature {
  return {
    serve(app, context) {
      serveSignIn(app, context);
      serveProfile(app, context, holdingUserData);
    },
    jobs: [forgetExpiredCodes],
  };
}
