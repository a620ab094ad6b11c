import files from './english/files.js';
import listening from './english/listening.js';
import messages from './english/messages.js';
import phone from './english/phone.js';
import screens from './english/screens.js';

export default { ...screens, ...listening, ...messages, ...files, ...phone };
