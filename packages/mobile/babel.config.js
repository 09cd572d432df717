const PHONE_CONFIG = { presets: ["babel-preset-expo"] };

// A browser has no UI runtime, so it needs no source text for each worklet. The preset adds the
// worklets plugin without options, so it is added here instead.
const WEB_CONFIG = {
  presets: [["babel-preset-expo", { reanimated: false }]],
  plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === "web") ? WEB_CONFIG : PHONE_CONFIG;
