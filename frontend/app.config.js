const { appSettings, releasePlatforms, releaseProblems } = require("./build-settings");
const { version } = require("./package.json");

const BRAND = "#7f2730";

module.exports = () => {
  const problems = releaseProblems(process.env, releasePlatforms(process.env, process.argv));
  if (problems.length > 0) throw new Error(`This cannot be a release build: ${problems.join("; ")}`);
  const appId = process.env.SKYWAY_APP_ID || "org.example.skyway";
  const buildNumber = process.env.SKYWAY_BUILD_NUMBER || "1";

  return {
    name: "Skyway",
    slug: "skyway",
    version,
    orientation: "portrait",
    icon: "./assets/icon.png",
    ios: {
      userInterfaceStyle: "light",
      bundleIdentifier: appId,
      buildNumber,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: BRAND },
      allowBackup: false,
      blockedPermissions: ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW", "VIBRATE"].map(
        (permission) => `android.permission.${permission}`,
      ),
    },
    web: { favicon: "./assets/icon.png", output: "single" },
    plugins: [
      ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: BRAND }],
      ["react-native-maps", { androidGoogleMapsApiKey: process.env.SKYWAY_ANDROID_MAPS_KEY }],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Shows where you are in the skyway and guides your walk. Your position stays on this phone.",
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      "./no-backup-plugin",
    ],
    extra: appSettings(process.env),
  };
};
