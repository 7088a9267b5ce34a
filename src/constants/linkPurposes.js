// The server's LinkPurpose values.
export const LINK_PURPOSES = {
  signIn: 'sign-in',
  verification: 'verification',
  passwordReset: 'password-reset',
  invitation: 'invitation',
};
