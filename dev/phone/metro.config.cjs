// A debug build asks Metro for "index", which from this root is the dev entry.
module.exports = { ...require('../../mobile/metro.config'), projectRoot: __dirname };
