import adding from './english/adding.js';
import files from './english/files.js';
import library from './english/library.js';
import listening from './english/listening.js';
import messages from './english/messages.js';
import phone from './english/phone.js';
import screens from './english/screens.js';
import settings from './english/settings.js';

export default {
  ...screens,
  ...library,
  ...adding,
  ...settings,
  ...listening,
  ...messages,
  ...files,
  ...phone,
};
