/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'PorchlightWidgets',
  displayName: 'Porchlight',
  bundleIdentifier: '.widgets',
  // Control Center controls need iOS 18.
  deploymentTarget: '18.0',
  // An empty object makes the target inherit the app's App Group.
  entitlements: {},
};
