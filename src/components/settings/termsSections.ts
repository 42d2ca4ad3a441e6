import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { WEEKLY_UNLOCK_LIMIT } from '../../domain/unlocks/unlocks';
import type { DocumentSection } from './DocumentView';
import type { PlatformNames } from './usePlatformNames';

export function buildTermsSections({ store }: PlatformNames): DocumentSection[] {
  return [
    {
      icon: Smartphone,
      title: 'Using Pacepin',
      paragraphs: [
        `You may use Pacepin on devices that you own or control, under these terms and the terms of ${store}.`,
        'Your workouts, photos and videos stay yours. You’re responsible for what you share, and for having the right to share it.',
      ],
    },
    {
      icon: LockOpen,
      title: 'Free plan',
      paragraphs: [
        `Browsing, location fixes and album links are free. Each calendar week you can unlock ${WEEKLY_UNLOCK_LIMIT} workouts for unlimited exports on this device. Unused unlocks don’t carry over, and unlocks are lost if you delete the app. Free overlays carry the Pacepin name.`,
      ],
    },
    {
      icon: CalendarClock,
      title: 'Monthly subscription',
      paragraphs: [
        `Pro gives unlimited exports and lets you hide the Pacepin name. The price is shown before you buy, and is charged through ${store}.`,
        'The subscription renews every month until you cancel. To avoid the next charge, cancel at least 24 hours before it renews, with Manage subscription in Settings. Deleting the app doesn’t cancel it.',
        'A free trial, where one is offered, becomes a paid subscription unless you cancel at least 24 hours before it ends.',
        'When Pro ends, everything you saved stays, and so do your free unlocks. Other workouts need Pro or a new unlock.',
      ],
    },
    {
      icon: InfinityIcon,
      title: 'Lifetime purchase',
      paragraphs: [
        'One payment gives you Pro with no renewal. It doesn’t cancel a subscription that you already have: cancel that yourself.',
        `Either purchase can be restored with the same store account. Refunds follow the rules of ${store}.`,
      ],
    },
    {
      icon: MapPinCheck,
      title: 'Accuracy',
      paragraphs: [
        'Positions are only as accurate as the recorded route and your camera’s clock. Review each change before you confirm it, and keep a backup of your library.',
        'Pacepin isn’t for navigation or emergencies, and it gives no medical advice.',
      ],
    },
    {
      icon: MapIcon,
      title: 'Maps',
      paragraphs: [
        'Pacepin includes Google Maps features and content. Using them is subject to the Google Maps Additional Terms of Service (maps.google.com/help/terms_maps) and the Google Privacy Policy (policies.google.com/privacy). Leave the map’s attribution in place when you share an overlay.',
      ],
    },
    {
      icon: Scale,
      title: 'Warranty',
      paragraphs: [
        'As far as the law allows, Pacepin is provided as it is, without warranty. Nothing here limits your rights as a consumer.',
      ],
    },
  ];
}
