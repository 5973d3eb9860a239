const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_SDK_VERSION = '28';

/** Limits WRITE_EXTERNAL_STORAGE to Android 9 and earlier, where expo-image-picker does not open the camera without it. */
module.exports = function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': ANDROID_9_SDK_VERSION,
      'tools:replace': 'android:maxSdkVersion',
    };
    const otherPermissions = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION_NAME);
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return manifestConfig;
  });
};
