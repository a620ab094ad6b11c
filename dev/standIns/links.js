import { createChannel } from './channel.js';

/** `arrive(url)` plays the part of a widget or assistant that opens an earleaf:// link. */
export function createBrowserLinks() {
  const links = createChannel();
  return {
    open: async (url) => void window.open(url, '_blank', 'noopener'),
    share: async ({ url }) => void window.prompt('On a phone, this goes to the share sheet.', url),
    openVoiceSettings: async () =>
      window.alert('On a phone, this opens the system’s voice settings.'),
    onLink: links.listen,
    arrive: links.send,
  };
}
