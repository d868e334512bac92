// Config plugins only affect native builds, which are made from the repository root.
const { plugins, ...expoConfig } = require("../app.json").expo;
module.exports = expoConfig;
