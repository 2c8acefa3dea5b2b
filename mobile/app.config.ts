import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

import englishTexts from './locales/en.json';
import { version } from './package.json';

const BRAND_COLOR = '#1F6547';

const applicationId = process.env.APPLICATION_ID ?? 'example.lindenhill.tilia';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
const permissionTexts = englishTexts.ios;

/** Android's default of 6 MB cannot hold a district's places. */
const withLargerAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = gradleConfig.modResults.filter(
      (item) => !('key' in item && item.key === key),
    );
    gradleConfig.modResults = [...otherItems, { type: 'property', key, value: '50' }];
    return gradleConfig;
  });

/** expo-image-picker refuses to open the camera without this permission up to Android 9. */
const withLegacyStoragePermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== name,
    );
    const attributes = {
      'android:name': name,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return manifestConfig;
  });

const DOWNLOAD_EXCLUSION = '<exclude domain="file" path="downloads/"/>';
// The first attribute applies up to Android 11, and the second from Android 12 on.
const BACKUP_RULES = [
  {
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${DOWNLOAD_EXCLUSION}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${DOWNLOAD_EXCLUSION}</cloud-backup></data-extraction-rules>`,
  },
];

/** Android stops backing an app up at 25 MB, so a few magazines would cost the user the diary. */
const withoutDownloadsInBackup: ConfigPlugin = (config) => {
  const configWithAttributes = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const { attribute, resourceName } of BACKUP_RULES) {
      application.$[attribute] = `@xml/${resourceName}`;
    }
    return manifestConfig;
  });
  return withDangerousMod(configWithAttributes, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const { resourceName, xml } of BACKUP_RULES) {
        await writeFile(path.join(directory, `${resourceName}.xml`), xml);
      }
      return modConfig;
    },
  ]);
};

/** expo-notifications adds the remote push entitlement, but all notifications here are local. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

function describeCollectedData(type: string) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

function describeAccessedApi(category: string, reasons: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

const config: ExpoConfig = {
  name: 'Tilia',
  slug: 'tilia',
  scheme: 'tilia',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { en: './locales/en.json', cs: './locales/cs.json' },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: process.env.BUILD_NUMBER ?? '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts,
      // The diary and the install ID must survive a move to a new phone.
      RCTAsyncStorageExcludeFromBackup: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        'Name',
        'EmailAddress',
        'PhoneNumber',
        'PhysicalAddress',
        'PreciseLocation',
        'PhotosorVideos',
        'OtherUserContent',
        'DeviceID',
      ].map(describeCollectedData),
      NSPrivacyAccessedAPITypes: [
        describeAccessedApi('UserDefaults', ['CA92.1']),
        describeAccessedApi('FileTimestamp', ['C617.1']),
        describeAccessedApi('SystemBootTime', ['35F9.1']),
        describeAccessedApi('DiskSpace', ['E174.1']),
      ],
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(process.env.BUILD_NUMBER ?? 1),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CALENDAR',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-calendar',
      {
        calendarPermission: permissionTexts.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    // Otherwise Android mirrors the English layout on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportedLocales: ['en', 'cs'], supportsRTL: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

const LOCAL_PLUGINS = [
  withLargerAsyncStorage,
  withLegacyStoragePermission,
  withoutDownloadsInBackup,
  withoutRemotePush,
];

export default LOCAL_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);
