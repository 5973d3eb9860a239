import appLockFile from '../package-lock.json';
import { peerDependencies } from '../server/domain/package.json';
import serverLockFile from '../server/package-lock.json';

// These libraries carry rules, such as time zone offsets and valid phone numbers, on which both sides must agree.
test.each(Object.keys(peerDependencies))('the app and the server lock the same version of %s', (packageName) => {
  const getVersion = (lockFile) => lockFile.packages[`node_modules/${packageName}`].version;

  expect(getVersion(appLockFile)).toBe(getVersion(serverLockFile));
});
