// `npm run dev`
const { existsSync } = require('node:fs');
const { defineMetroProcess } = require('./metroProcess');
const {
  PYTHON,
  defineServerProcess,
  listServerProcesses,
  prepareServer,
  runProcesses,
} = require('./serverProcesses');

const API_PORT = 8000;
const METRO_PORT = 8081;

if (existsSync('.env')) {
  process.loadEnvFile();
}
const apiHost = process.env.API_HOST || '127.0.0.1';

prepareServer();
console.log(`API:     http://${apiHost}:${API_PORT}`);
console.log(`Preview: http://127.0.0.1:${METRO_PORT}/preview.html`);
runProcesses([
  ...listServerProcesses(apiHost, API_PORT),
  defineServerProcess('seed', `${PYTHON} -m dev.seed http://${apiHost}:${API_PORT}`),
  defineMetroProcess(METRO_PORT),
]);
