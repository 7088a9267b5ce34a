const {
  listServerProcesses,
  prepareServer,
  runProcesses,
} = require('../../dev/scripts/serverProcesses');
const { API_PORT, SERVER_ENVIRONMENT } = require('./environment');

Object.assign(process.env, SERVER_ENVIRONMENT);
prepareServer(['--reset']);
runProcesses(listServerProcesses('127.0.0.1', API_PORT));
