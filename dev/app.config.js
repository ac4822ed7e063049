const app = require("../apps/mobile/app.json");

// The app's own configuration, with its paths seen from here.
module.exports = JSON.parse(JSON.stringify(app.expo).replaceAll('"./', '"../apps/mobile/'));
