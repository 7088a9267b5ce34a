async function requestMicrophone() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch {
    return false;
  }
}

export const permissions = {
  checkPermission: async name => (await navigator.permissions.query({ name })).state === 'granted',
  // The preview's camera is a file input, which needs no permission.
  requestPermission: async name => name === 'camera' || requestMicrophone(),
  openSettings: async () => console.info('Change the permission in the site settings.'),
};
