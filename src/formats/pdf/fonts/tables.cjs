// These libraries build their tables as they load, which start-up should not wait for. CommonJS is
// the one way to load on first use that Node, Jest and Metro share.
exports.standardFonts = () => require('@pdf-lib/standard-fonts');
exports.glyphList = () => require('aglfn');
