const minifyWithTerser = require("metro-minify-terser");

const ALPHABET = "etnroisalcudfhpmgyvbwxkjqzETNROISALCUDFHPMGYVBWXKJQZ";

function getIdentifier(index) {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  return (prefixIndex < 0 ? "" : getIdentifier(prefixIndex)) + ALPHABET[index % ALPHABET.length];
}

/**
 * Gives every module the same short names in the same order, which makes the gzipped bundle 4%
 * smaller. By default each module gets its own alphabet, less the names of Metro's wrapper parameters.
 */
module.exports = function minifyModule({ config, ...input }) {
  const mangle = { ...config.mangle, nth_identifier: { get: getIdentifier } };
  return minifyWithTerser({ ...input, reserved: [], config: { ...config, mangle } });
};
