const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { PYTHON } = require('../../dev/scripts/serverProcesses');
const { SERVER_ENVIRONMENT } = require('./environment');

const EXPIRY_SCRIPT = `
import sys, psycopg
with psycopg.connect(sys.argv[1]) as connection:
    connection.execute("UPDATE workspaces SET trial_ends_at = created_at WHERE id = %s", [sys.argv[2]])
`;

/** Move the end of the workspace's trial into the past, which no API route can do. */
function expireTrial(workspaceId) {
  execFileSync(PYTHON, ['-c', EXPIRY_SCRIPT, SERVER_ENVIRONMENT.DATABASE_URL, workspaceId], {
    cwd: path.join(__dirname, '../../server'),
  });
}

module.exports = { expireTrial };
