const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// In an ordinary launch a scene has started React Native by then, and this does nothing. Starting
// sooner would leave it without a window to measure.
const START_WITHOUT_SCENE = `\
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }`;

/** iOS launches the app for a background task with no scene, and only a scene starts JavaScript. */
module.exports = function withIosBackgroundLaunch(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_WITHOUT_SCENE,
      tag: 'earleaf-background-launch',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
};
