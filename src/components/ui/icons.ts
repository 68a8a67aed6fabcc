// One by one: the package's index would bring every icon into the bundle.
import arrowLeft from 'lucide-react-native/icons/arrow-left';
import arrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ban from 'lucide-react-native/icons/ban';
import bell from 'lucide-react-native/icons/bell';
import building from 'lucide-react-native/icons/building-2';
import calendarCheck from 'lucide-react-native/icons/calendar-check';
import calendarClock from 'lucide-react-native/icons/calendar-clock';
import camera from 'lucide-react-native/icons/camera';
import chartColumn from 'lucide-react-native/icons/chart-column';
import check from 'lucide-react-native/icons/check';
import chevronDown from 'lucide-react-native/icons/chevron-down';
import chevronLeft from 'lucide-react-native/icons/chevron-left';
import chevronRight from 'lucide-react-native/icons/chevron-right';
import chevronUp from 'lucide-react-native/icons/chevron-up';
import circle from 'lucide-react-native/icons/circle';
import circleAlert from 'lucide-react-native/icons/circle-alert';
import circleCheck from 'lucide-react-native/icons/circle-check';
import clipboardList from 'lucide-react-native/icons/clipboard-list';
import clock from 'lucide-react-native/icons/clock';
import cloudOff from 'lucide-react-native/icons/cloud-off';
import cloudUpload from 'lucide-react-native/icons/cloud-upload';
import copy from 'lucide-react-native/icons/copy';
import doorClosed from 'lucide-react-native/icons/door-closed';
import download from 'lucide-react-native/icons/download';
import droplets from 'lucide-react-native/icons/droplets';
import eye from 'lucide-react-native/icons/eye';
import eyeOff from 'lucide-react-native/icons/eye-off';
import fileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import fileText from 'lucide-react-native/icons/file-text';
import flame from 'lucide-react-native/icons/flame';
import gauge from 'lucide-react-native/icons/gauge';
import globe from 'lucide-react-native/icons/globe';
import hand from 'lucide-react-native/icons/hand';
import images from 'lucide-react-native/icons/images';
import inbox from 'lucide-react-native/icons/inbox';
import keyRound from 'lucide-react-native/icons/key-round';
import listChecks from 'lucide-react-native/icons/list-checks';
import lock from 'lucide-react-native/icons/lock';
import logOut from 'lucide-react-native/icons/log-out';
import mail from 'lucide-react-native/icons/mail';
import mapPin from 'lucide-react-native/icons/map-pin';
import minus from 'lucide-react-native/icons/minus';
import penLine from 'lucide-react-native/icons/pen-line';
import pencil from 'lucide-react-native/icons/pencil';
import phone from 'lucide-react-native/icons/phone';
import plus from 'lucide-react-native/icons/plus';
import refreshCw from 'lucide-react-native/icons/refresh-cw';
import repeat from 'lucide-react-native/icons/repeat';
import search from 'lucide-react-native/icons/search';
import send from 'lucide-react-native/icons/send';
import server from 'lucide-react-native/icons/server';
import share from 'lucide-react-native/icons/share-2';
import shieldCheck from 'lucide-react-native/icons/shield-check';
import square from 'lucide-react-native/icons/square';
import squareCheck from 'lucide-react-native/icons/square-check';
import trash from 'lucide-react-native/icons/trash-2';
import triangleAlert from 'lucide-react-native/icons/triangle-alert';
import text from 'lucide-react-native/icons/type';
import undo from 'lucide-react-native/icons/undo-2';
import upload from 'lucide-react-native/icons/upload';
import user from 'lucide-react-native/icons/user';
import userCheck from 'lucide-react-native/icons/user-check';
import userX from 'lucide-react-native/icons/user-x';
import users from 'lucide-react-native/icons/users';
import x from 'lucide-react-native/icons/x';
import zoomIn from 'lucide-react-native/icons/zoom-in';
import zoomOut from 'lucide-react-native/icons/zoom-out';

export const ICONS = {
  arrowLeft,
  arrowUpRight,
  ban,
  bell,
  building,
  calendarCheck,
  calendarClock,
  camera,
  chartColumn,
  check,
  chevronDown,
  chevronLeft,
  chevronRight,
  chevronUp,
  circle,
  circleAlert,
  circleCheck,
  clipboardList,
  clock,
  cloudOff,
  cloudUpload,
  copy,
  doorClosed,
  download,
  droplets,
  eye,
  eyeOff,
  fileSpreadsheet,
  fileText,
  flame,
  gauge,
  globe,
  hand,
  images,
  inbox,
  keyRound,
  listChecks,
  lock,
  logOut,
  mail,
  mapPin,
  minus,
  penLine,
  pencil,
  phone,
  plus,
  refreshCw,
  repeat,
  search,
  send,
  server,
  share,
  shieldCheck,
  square,
  squareCheck,
  trash,
  triangleAlert,
  text,
  undo,
  upload,
  user,
  userCheck,
  userX,
  users,
  x,
  zoomIn,
  zoomOut,
};

export type IconName = keyof typeof ICONS;
