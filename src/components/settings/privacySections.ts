import Bug from 'lucide-react-native/icons/bug';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { DocumentSection } from './DocumentView';
import type { PlatformNames } from './usePlatformNames';

export function buildPrivacySections({ health, store }: PlatformNames): DocumentSection[] {
  return [
    {
      icon: HeartPulse,
      title: 'Health data',
      paragraphs: [
        `With your permission, Pacepin reads workouts, routes, distance, energy and heart rate from ${health}, to show them and to match your photos.`,
        'It never records a workout, writes health data or asks where you are now. Health data is never sold or used for advertising.',
      ],
    },
    {
      icon: Images,
      title: 'Photos and videos',
      paragraphs: [
        'Matching and editing happen on this device. Pacepin changes a location only after you confirm it, and keeps the previous one so that you can undo.',
        'Overlays are saved as new files. If your library syncs with a cloud service, changed locations and new files can sync too.',
      ],
    },
    {
      icon: MapIcon,
      title: 'Maps',
      paragraphs: [
        'Maps come from Google Maps. When one is shown or drawn into an overlay, Google receives the area on the map, your IP address, and device and usage details, under its own privacy policy.',
        'Place names come from a list inside the app, so looking them up sends nothing.',
      ],
    },
    {
      icon: Share,
      title: 'What you share',
      paragraphs: [
        'Overlays and GPX files can reveal where you were, when, and your workout data. They go only where you save or share them.',
        'Overlays hide the start and end of your route unless you turn that off, and carry no GPS tag. Before you share a GPX file, you review its start and end and can leave them out.',
      ],
    },
    {
      icon: Smartphone,
      title: 'Kept on this device',
      paragraphs: [
        'Pacepin stores your settings, unlocks, last known plan, export history, album links, camera clock adjustments and correction history, which holds each photo’s previous and new location.',
        'None of it is backed up or moved to a new device. Deleting Pacepin erases it, so free unlocks and undo history don’t survive a reinstall. Your photos keep their locations, and Pro can be restored.',
      ],
    },
    {
      icon: CreditCard,
      title: 'Purchases',
      paragraphs: [
        `Payments are handled by ${store}. Pacepin asks it for prices and whether you have Pro, and never sees your name or payment details.`,
      ],
    },
    {
      icon: Bug,
      title: 'Crash reports',
      paragraphs: [
        'If Pacepin crashes or hits an unexpected error, a report can be sent to Sentry, which sees your IP address as it arrives. It says where in the code the error happened, and has technical details such as the app version, device model and system version.',
        'Reports hold no coordinates, file names, photos, videos or health values. Pacepin has no advertising or analytics of its own.',
      ],
    },
  ];
}
