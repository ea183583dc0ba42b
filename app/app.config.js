const { palette } = require('@lost-pet/common/palette');
const { version } = require('./package.json');

const appId = process.env.APP_ID || 'org.example.lostpet';
const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosMapKey = process.env.GOOGLE_MAPS_IOS_KEY;

const cameraPermission = "The camera reads your pet's tag and takes its photos.";
const walkPermission = 'Your location records a walk while the phone is in your pocket.';

module.exports = {
  name: 'Lost Pet Tracking',
  slug: 'lost-pet-tracking',
  version,
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    allowBackup: false,
    // Expo's template asks to draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palette.olive },
  },
  web: { favicon: './assets/icon.png', themeColor: palette.olive },
  extra: {
    developmentPort: process.env.PORT || '3000',
    hasMapKey: { android: Boolean(androidMapKey), ios: Boolean(iosMapKey) },
  },
  plugins: [
    'expo-background-task',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: palette.olive },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: palette.olive }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Choose a photo of your pet or of a label.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location records walks and sightings, and shows how far away a scan was.',
        locationAlwaysAndWhenInUsePermission: walkPermission,
        locationAlwaysPermission: walkPermission,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: androidMapKey,
        iosGoogleMapsApiKey: iosMapKey,
      },
    ],
  ],
};
