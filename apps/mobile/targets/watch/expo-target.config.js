/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'PorchlightWatch',
  displayName: 'Porchlight',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  frameworks: ['HomeKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.homekit': true },
};
