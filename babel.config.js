const isProjectSource = (filename) => !filename.includes('node_modules');

module.exports = {
  // Metro compiles no library with the React Compiler, and `sources` makes Jest do the same.
  presets: [['babel-preset-expo', { 'react-compiler': { sources: isProjectSource } }]],
};
