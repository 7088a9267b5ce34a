import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import actions from './en-GB/actions.json';
import archive from './en-GB/archive.json';
import audit from './en-GB/audit.json';
import auth from './en-GB/auth.json';
import capture from './en-GB/capture.json';
import common from './en-GB/common.json';
import drafts from './en-GB/drafts.json';
import fees from './en-GB/fees.json';
import home from './en-GB/home.json';
import matters from './en-GB/matters.json';
import members from './en-GB/members.json';
import menu from './en-GB/menu.json';
import privacy from './en-GB/privacy.json';
import review from './en-GB/review.json';
import send from './en-GB/send.json';
import settings from './en-GB/settings.json';
import subscription from './en-GB/subscription.json';
import templates from './en-GB/templates.json';
import vocabulary from './en-GB/vocabulary.json';
import irishCapture from './en-IE/capture.json';
import irishCommon from './en-IE/common.json';
import irishSettings from './en-IE/settings.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en-GB',
  fallbackLng: 'en-GB',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native does not interpret markup.
  interpolation: { escapeValue: false },
  resources: {
    'en-GB': {
      actions,
      archive,
      audit,
      auth,
      capture,
      common,
      drafts,
      fees,
      home,
      matters,
      members,
      menu,
      privacy,
      review,
      send,
      settings,
      subscription,
      templates,
      vocabulary,
    },
    // en-IE holds only the strings that differ.
    'en-IE': { capture: irishCapture, common: irishCommon, settings: irishSettings },
  },
});

export const selectLanguage = jurisdiction =>
  i18n.changeLanguage(jurisdiction === 'ireland' ? 'en-IE' : 'en-GB');
