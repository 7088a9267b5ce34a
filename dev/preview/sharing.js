// A browser download stands in for the share sheet.
async function shareFile({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const sharing = {
  shareFile,
  shareFiles: async files => files.forEach(shareFile),
  shareText: text =>
    shareFile({ uri: URL.createObjectURL(new Blob([text])), fileName: 'note.txt' }),
};
