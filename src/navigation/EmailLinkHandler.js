export const EmailLinkHandler = () => null;
