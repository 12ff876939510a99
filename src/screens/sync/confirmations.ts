export const CLEARTEXT_CONFIRMATION = {
  title: 'Connect without encryption?',
  message:
    'Others on the network could read your password and places. Sync will run only when you tap Sync now: do that on your own Wi-Fi.',
  confirmLabel: 'Connect',
};

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'These server details are saved only when you tap Sync now.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export const DISCONNECT_CONFIRMATION = {
  title: 'Disconnect from this server?',
  message:
    'Your places and photos stay on this phone and on the server. The app password is removed from this phone.',
  confirmLabel: 'Disconnect',
  isDestructive: true,
};
