// Debug builds request dev/phone from Metro without Expo's Hermes parameters. The default profile
// would rewrite named capture groups, which breaks marked's composed patterns.
module.exports = {
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
};
