// The Expo configuration of both entries. Paths are absolute, because their project roots differ.
const { version } = require('../package.json');

const APPLICATION_ID = 'app.sightglass';
const WORKSPACE_FILE_TYPE = `${APPLICATION_ID}.workspace`;

// Android apps give a .vds file no type of its own, and often no name to filter by.
const WORKSPACE_MIME_TYPES = ['application/octet-stream', 'application/json'];

const PERMISSION_REASONS = {
  camera: 'Sightglass scans the codes on equipment, and can show the camera in a recording.',
  microphone: 'Sightglass records your voice with the screen, so you can explain a problem.',
  savePhotos: 'Sightglass saves the recordings and snapshots you choose to your photos.',
  localNetwork: 'Sightglass reads live values from your plant’s data gateway.',
};

const resolveAsset = (fileName) => require.resolve(`../assets/${fileName}`);

const ios = {
  bundleIdentifier: APPLICATION_ID,
  supportsTablet: true,
  scheme: 'poi',
  infoPlist: {
    // Plant gateways often speak plain HTTP. Any further global key would cancel this one.
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    NSLocalNetworkUsageDescription: PERMISSION_REASONS.localNetwork,
    LSSupportsOpeningDocumentsInPlace: false,
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: WORKSPACE_FILE_TYPE,
        UTTypeDescription: 'Sightglass workspace',
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: { 'public.filename-extension': ['vds', 'VDS'] },
      },
    ],
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Sightglass workspace',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [WORKSPACE_FILE_TYPE, 'public.json'],
      },
    ],
  },
};

const android = {
  package: APPLICATION_ID,
  scheme: 'poi',
  adaptiveIcon: { foregroundImage: resolveAsset('adaptive-icon.png'), backgroundColor: '#0A2A5E' },
  // The template and the libraries declare these, and the app uses none of them.
  blockedPermissions: [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: WORKSPACE_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const plugins = [
  'expo-router',
  require.resolve('./withPlantNetwork.cjs'),
  [
    'expo-splash-screen',
    {
      image: resolveAsset('logo.png'),
      imageWidth: 120,
      backgroundColor: '#F9F9F9',
      dark: { backgroundColor: '#000000' },
    },
  ],
  [
    'expo-camera',
    {
      cameraPermission: PERMISSION_REASONS.camera,
      microphonePermission: PERMISSION_REASONS.microphone,
    },
  ],
  [
    'expo-audio',
    { microphonePermission: PERMISSION_REASONS.microphone, enableBackgroundPlayback: false },
  ],
  [
    'expo-media-library',
    {
      photosPermission: false,
      savePhotosPermission: PERMISSION_REASONS.savePhotos,
      granularPermissions: [],
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: WORKSPACE_MIME_TYPES } }],
  [
    'react-native-nitro-screen-recorder',
    {
      enableCameraPermission: false,
      enableMicrophonePermission: true,
      microphonePermissionText: PERMISSION_REASONS.microphone,
    },
  ],
];

module.exports = {
  name: 'Sightglass',
  slug: 'sightglass',
  // An array here corrupts expo-sharing's strings.xml, so each platform adds `poi` itself.
  scheme: 'sightglass',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios,
  android,
  plugins,
};
