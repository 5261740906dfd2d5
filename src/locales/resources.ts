import account from './en/account.json';
import background from './en/background.json';
import backup from './en/backup.json';
import cleanup from './en/cleanup.json';
import cloudStorage from './en/cloud-storage.json';
import common from './en/common.json';
import convert from './en/convert.json';
import downloads from './en/downloads.json';
import errors from './en/errors.json';
import files from './en/files.json';
import home from './en/home.json';
import navigation from './en/navigation.json';
import onboarding from './en/onboarding.json';
import phoneStorage from './en/phone-storage.json';
import photos from './en/photos.json';
import plan from './en/plan.json';
import privateArea from './en/private-area.json';
import saveToPhone from './en/save-to-phone.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import signIn from './en/sign-in.json';
import storage from './en/storage.json';
import transfers from './en/transfers.json';
import versions from './en/versions.json';
import viewer from './en/viewer.json';

/** One namespace for each feature. */
export const englishResources = {
  account,
  background,
  backup,
  cleanup,
  cloudStorage,
  common,
  convert,
  downloads,
  errors,
  files,
  home,
  navigation,
  onboarding,
  photos,
  plan,
  privateArea,
  saveToPhone,
  phoneStorage,
  settings,
  sharing,
  signIn,
  storage,
  transfers,
  versions,
  viewer,
};
