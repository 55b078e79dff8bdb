module.exports = require('@roomtone/mobile/metro.shared')(__dirname);
