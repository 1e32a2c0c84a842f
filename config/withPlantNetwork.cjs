// Config plugin: lets an Android release build reach http:// hosts and trust an installed plant CA.
const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

async function copyResource(config) {
  const resourcePath = `app/src/main/res/xml/${RESOURCE_NAME}.xml`;
  await cp(
    path.join(__dirname, `${RESOURCE_NAME}.xml`),
    path.join(config.modRequest.platformProjectRoot, resourcePath),
  );
  return config;
}

function referenceResource(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

module.exports = function withPlantNetwork(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', copyResource]),
    referenceResource,
  );
};
