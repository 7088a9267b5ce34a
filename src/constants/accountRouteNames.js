export const ACCOUNT_ROUTE_NAMES = {
  // SignedOutStack
  signIn: 'SignIn',
  signUp: 'SignUp',
  codeRequest: 'CodeRequest', // { purpose, email }
  codeEntry: 'CodeEntry', // { purpose, email }

  // OnboardingStack
  displayName: 'DisplayName',
  welcome: 'Welcome',

  // OnboardingStack and AccountSettingsStack
  newPractice: 'NewPractice',

  // AccountSettingsStack
  signOffSettings: 'SignOffSettings',
  passwordSettings: 'PasswordSettings',
  practiceSettings: 'PracticeSettings',
  feeSettings: 'FeeSettings',
};
