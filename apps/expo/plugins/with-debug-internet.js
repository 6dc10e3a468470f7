const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];

/** Metro needs INTERNET. A build type's manifest outranks the main one, which blocks it. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const sources = path.join(mod.modRequest.platformProjectRoot, "app/src", buildType);
        const file = path.join(sources, "AndroidManifest.xml");
        const manifest = await readAndroidManifestAsync(file);
        AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await writeAndroidManifestAsync(file, manifest);
      }
      return mod;
    },
  ]);
};
