const { expo: productionConfig } = require("../app.json");

// File paths in app.json are relative to the parent directory.
module.exports = JSON.parse(JSON.stringify(productionConfig), (_key, value) =>
  typeof value === "string" ? value.replace(/^\.\//, "../") : value,
);
