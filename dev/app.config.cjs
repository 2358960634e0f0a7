const { expo } = require("../frontend/app.json");

// The frontend's paths are relative to its own directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../frontend/assets/'));

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  web: { output: "single", favicon: config.icon },
};
