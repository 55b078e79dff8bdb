module.exports = require('@roomtone/mobile/babel.config');
