// These differ from the ports of `npm run dev`, so that both can run at once.
const API_PORT = 18080;
const APP_PORT = 18081;

module.exports = {
  API_PORT,
  APP_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_URL: `http://127.0.0.1:${APP_PORT}`,
};
