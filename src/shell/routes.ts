export const ROUTES = require.context('../../app', true, /\.tsx$/);
