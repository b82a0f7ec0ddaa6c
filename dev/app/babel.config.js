module.exports = require('@ritumitra/frontend/babel.config');
