// Expo resolves a relative `web.favicon` against the working directory, not this project's root.
const favicon = require.resolve('../assets/favicon.png');

module.exports = ({ config }) => ({ ...config, web: { ...config.web, favicon } });
