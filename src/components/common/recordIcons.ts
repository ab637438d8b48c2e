import type { LucideIcon } from "lucide-react-native";
import BedDoubleIcon from "lucide-react-native/icons/bed-double";
import BookHeartIcon from "lucide-react-native/icons/book-heart";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import CakeIcon from "lucide-react-native/icons/cake";
import CalendarHeartIcon from "lucide-react-native/icons/calendar-heart";
import CameraIcon from "lucide-react-native/icons/camera";
import CircleStarIcon from "lucide-react-native/icons/circle-star";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import Disc3Icon from "lucide-react-native/icons/disc-3";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import Flower2Icon from "lucide-react-native/icons/flower-2";
import GalleryVerticalEndIcon from "lucide-react-native/icons/gallery-vertical-end";
import Gamepad2Icon from "lucide-react-native/icons/gamepad-2";
import GiftIcon from "lucide-react-native/icons/gift";
import HeartIcon from "lucide-react-native/icons/heart";
import HeartHandshakeIcon from "lucide-react-native/icons/heart-handshake";
import IdCardIcon from "lucide-react-native/icons/id-card";
import MailIcon from "lucide-react-native/icons/mail";
import MicVocalIcon from "lucide-react-native/icons/mic-vocal";
import MusicIcon from "lucide-react-native/icons/music";
import PersonStandingIcon from "lucide-react-native/icons/person-standing";
import PlaneIcon from "lucide-react-native/icons/plane";
import RabbitIcon from "lucide-react-native/icons/rabbit";
import ShirtIcon from "lucide-react-native/icons/shirt";
import ShoppingBagIcon from "lucide-react-native/icons/shopping-bag";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import StarIcon from "lucide-react-native/icons/star";
import TicketIcon from "lucide-react-native/icons/ticket";
import TrainFrontIcon from "lucide-react-native/icons/train-front";
import TvMinimalPlayIcon from "lucide-react-native/icons/tv-minimal-play";
import UtensilsIcon from "lucide-react-native/icons/utensils";
import WalletIcon from "lucide-react-native/icons/wallet";

import type { AnniversaryKind } from "../../domain/anniversary/anniversary";
import type { CategoryIconKey } from "../../domain/category/category";
import type { DiaryKind } from "../../domain/diary/diaryEntry";
import type { MerchType } from "../../domain/merch/merchItem";
import type { RecordKind } from "../../queries/records";

export const RECORD_ICONS: Record<RecordKind, LucideIcon> = {
  idol: HeartIcon,
  anniversary: CakeIcon,
  diaryEntry: BookHeartIcon,
  merch: ShoppingBagIcon,
  expense: WalletIcon,
};

export const ANNIVERSARY_ICONS: Record<AnniversaryKind, LucideIcon> = {
  birthday: CakeIcon,
  debut: SparklesIcon,
  firstLive: MicVocalIcon,
  other: CalendarHeartIcon,
};

export const MERCH_ICONS: Record<MerchType, LucideIcon> = {
  acrylicStand: PersonStandingIcon,
  plushie: RabbitIcon,
  tradingCard: GalleryVerticalEndIcon,
  cdDvd: Disc3Icon,
  badge: CircleStarIcon,
  other: ShoppingBagIcon,
};

export const DIARY_ICONS: Record<DiaryKind, LucideIcon> = {
  live: MicVocalIcon,
  fanMeeting: HeartHandshakeIcon,
  stream: TvMinimalPlayIcon,
  cafe: CoffeeIcon,
  trip: PlaneIcon,
  other: BookHeartIcon,
};

export const CATEGORY_ICONS: Record<CategoryIconKey, LucideIcon> = {
  ticket: TicketIcon,
  bag: ShoppingBagIcon,
  train: TrainFrontIcon,
  disc: Disc3Icon,
  ellipsis: EllipsisIcon,
  plane: PlaneIcon,
  hotel: BedDoubleIcon,
  food: UtensilsIcon,
  cafe: CoffeeIcon,
  gift: GiftIcon,
  heart: HeartIcon,
  star: StarIcon,
  music: MusicIcon,
  video: TvMinimalPlayIcon,
  book: BookOpenIcon,
  camera: CameraIcon,
  shirt: ShirtIcon,
  beauty: SparklesIcon,
  letter: MailIcon,
  phone: SmartphoneIcon,
  flower: Flower2Icon,
  fanClub: IdCardIcon,
  game: Gamepad2Icon,
  cake: CakeIcon,
};
