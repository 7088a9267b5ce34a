// The end-to-end tests have their own ports, database, Redis prefix and data directory.
// All but Metro's port derive from E2E_API_PORT, so that two runs can share a machine.
const path = require('node:path');

const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
const API_URL = `http://127.0.0.1:${API_PORT}`;
const METRO_PORT = 8099;
const METRO_URL = `http://127.0.0.1:${METRO_PORT}`;
const PREVIEW_URL = `${METRO_URL}/preview.html?release&apiPort=${API_PORT}`;
const DATA_DIRECTORY = path.join(__dirname, `../../.dev/e2e-${API_PORT}`);

const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql://127.0.0.1:5432');
databaseUrl.pathname = `/backsheet_e2e_${API_PORT}`;

const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  REDIS_PREFIX: `backsheet-e2e-${API_PORT}:`,
  PUBLIC_BASE_URL: API_URL,
  DEV_SMTP_PORT: String(API_PORT + 1),
  DEV_DATA_DIRECTORY: DATA_DIRECTORY,
};

module.exports = {
  API_PORT,
  API_URL,
  DATA_DIRECTORY,
  METRO_PORT,
  METRO_URL,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
};
