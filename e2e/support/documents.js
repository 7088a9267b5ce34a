const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { PYTHON } = require('../../dev/scripts/serverProcesses');

/** Return the text of a "pdf" or "docx" file, headers and footers included. */
const readDocumentText = (content, format) =>
  execFileSync(PYTHON, ['-X', 'utf8', '-m', 'tests.documents.readers', format], {
    cwd: path.join(__dirname, '../../server'),
    input: new Uint8Array(content),
    encoding: 'utf8',
    stdio: 'pipe',
  });

module.exports = { readDocumentText };
