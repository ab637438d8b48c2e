// Metro compiles global.css; Jest renders without class styles.
module.exports = {};
