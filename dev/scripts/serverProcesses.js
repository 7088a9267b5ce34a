const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const PYTHON = '.venv/bin/python';
const CELERY = `${PYTHON} -m celery --quiet --app dev.main:celery_app`;

// The default prefork pool crashes on macOS.
const buildWorkerCommand = (queues, pool) =>
  `${CELERY} worker --queues ${queues} --pool ${pool} --without-gossip --without-mingle --without-heartbeat`;

/** Create and migrate the database, or exit with a one-line reason. */
function prepareServer(options = []) {
  if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON))) {
    console.error(
      "server/.venv is missing: install the server's packages as the README describes.",
    );
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON, ['-m', 'dev.prepare', ...options], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

const defineServerProcess = (name, command) => ({
  name,
  command: `exec ${command}`,
  cwd: SERVER_DIRECTORY,
});

function listServerProcesses(apiHost, apiPort) {
  return [
    defineServerProcess(
      'api',
      `${PYTHON} -m uvicorn dev.main:app --host ${apiHost} --port ${apiPort} --log-level warning`,
    ),
    defineServerProcess('drafting', buildWorkerCommand('drafting', 'solo')),
    // Recognition holds Python's global lock, so running in parallel takes separate processes.
    defineServerProcess('recognition-1', buildWorkerCommand('recognition', 'solo')),
    defineServerProcess('recognition-2', buildWorkerCommand('recognition', 'solo')),
    defineServerProcess(
      'background',
      buildWorkerCommand('mail,exports,maintenance', 'threads --concurrency 8'),
    ),
    defineServerProcess('scheduler', `${CELERY} beat --scheduler celery.beat:Scheduler`),
    defineServerProcess('mail', `${PYTHON} -m dev.smtp_server`),
  ];
}

/** Run `processes` until Ctrl-C, or until one of them fails. */
function runProcesses(processes) {
  const { result } = concurrently(processes, {
    killOthersOn: ['failure'],
    killTimeout: 5000,
    prefixColors: ['auto'],
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}

module.exports = { PYTHON, defineServerProcess, listServerProcesses, prepareServer, runProcesses };
