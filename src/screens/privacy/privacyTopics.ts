import type { IconName } from '../../components/Icon';

interface PrivacyTopic {
  icon: IconName;
  title: string;
  text: string;
}

/** A summary of docs/privacy.md. Change both together. */
export const PRIVACY_SECTIONS: { title: string; topics: PrivacyTopic[] }[] = [
  {
    title: 'Stored on this phone',
    topics: [
      {
        icon: 'bookmark-outline',
        title: 'Places, notes and settings',
        text: 'Kept in Someplace’s own storage, which other apps can’t read.',
      },
      {
        icon: 'image-outline',
        title: 'Photos',
        text: 'Saved as smaller copies, without their location or camera details.',
      },
      {
        icon: 'notifications-outline',
        title: 'Reminders',
        text: 'When each one last appeared, and the areas being watched. There is no location history.',
      },
      {
        icon: 'key-outline',
        title: 'Sync password',
        text: 'Kept in your phone’s secure storage, and removed when you disconnect.',
      },
    ],
  },
  {
    title: 'What leaves this phone',
    topics: [
      {
        icon: 'search-outline',
        title: 'When you search for a new place',
        text: 'The Photon search service receives your words, your language and a rough area to search in. Like any website, it sees your IP address.',
      },
      {
        icon: 'cloud-outline',
        title: 'When you set up sync',
        text: 'Your places and photos go to the server you chose, and nowhere else.',
      },
      {
        icon: 'share-outline',
        title: 'When you share or export',
        text: 'The app you pick receives what you send it. So does your maps app when you open a place in it.',
      },
    ],
  },
  {
    title: 'What your phone does',
    topics: [
      {
        icon: 'archive-outline',
        title: 'On iPhone and iPad',
        text: 'The device’s own backup, to iCloud or a computer, includes your places and photos.',
      },
      {
        icon: 'navigate-outline',
        title: 'On Android',
        text: 'Nearby reminders use your phone’s Google Play services, which receive the coordinates to watch, but no names or notes. Cloud backup is off for Someplace.',
      },
      {
        icon: 'eye-outline',
        title: 'Notifications',
        text: 'A reminder shows the place’s name even when app lock is on. You can hide previews in your phone’s settings.',
      },
    ],
  },
];
