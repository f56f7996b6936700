import AboutScreen from '../screens/About/AboutScreen';
import AccountEditScreen from '../screens/AccountEdit/AccountEditScreen';
import ChatRoomScreen from '../screens/ChatRoom/ChatRoomScreen';
import ChatsScreen from '../screens/Chats/ChatsScreen';
import FeedScreen from '../screens/Feed/FeedScreen';
import HelpScreen from '../screens/Help/HelpScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import JobsScreen from '../screens/Jobs/JobsScreen';
import MyRequestsScreen from '../screens/MyRequests/MyRequestsScreen';
import NewRequestScreen from '../screens/NewRequest/NewRequestScreen';
import NotFoundScreen from '../screens/NotFound/NotFoundScreen';
import NotificationsScreen from '../screens/Notifications/NotificationsScreen';
import OperatorScreen from '../screens/Operator/OperatorScreen';
import ProProfileScreen from '../screens/ProProfile/ProProfileScreen';
import ProProfileEditScreen from '../screens/ProProfileEdit/ProProfileEditScreen';
import ReportScreen from '../screens/Report/ReportScreen';
import RequestDetailScreen from '../screens/RequestDetail/RequestDetailScreen';
import ReviewWriteScreen from '../screens/ReviewWrite/ReviewWriteScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import SupportScreen from '../screens/Support/SupportScreen';
import VerificationScreen from '../screens/Verification/VerificationScreen';

/** Each tab, with its path under /app/ and the mode that it belongs to, if only one. */
export const TAB_ROUTES = [
  { name: 'Home', path: 'home', component: HomeScreen, mode: 'customer' },
  { name: 'MyRequests', path: 'requests', component: MyRequestsScreen, mode: 'customer' },
  { name: 'Feed', path: 'feed', component: FeedScreen, mode: 'pro' },
  { name: 'Jobs', path: 'jobs', component: JobsScreen, mode: 'pro' },
  { name: 'Chats', path: 'chats', component: ChatsScreen },
  { name: 'Settings', path: 'settings', component: SettingsScreen },
];

/** Each screen that is pushed over the tabs. */
export const STACK_ROUTES = [
  { name: 'NewRequest', path: 'new-request', component: NewRequestScreen },
  { name: 'RequestDetail', path: 'requests/:requestId', component: RequestDetailScreen },
  { name: 'ReviewWrite', path: 'requests/:requestId/review', component: ReviewWriteScreen },
  { name: 'ChatRoom', path: 'chats/:threadId', component: ChatRoomScreen },
  { name: 'ProProfile', path: 'pros/:userId', component: ProProfileScreen },
  { name: 'ProProfileEdit', path: 'pro-profile', component: ProProfileEditScreen },
  { name: 'Verification', path: 'verification', component: VerificationScreen },
  { name: 'Report', path: 'report/:targetType/:targetId', component: ReportScreen },
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
  { name: 'AccountEdit', path: 'account', component: AccountEditScreen },
  { name: 'Help', path: 'help', component: HelpScreen },
  { name: 'Support', path: 'support', component: SupportScreen },
  { name: 'About', path: 'about', component: AboutScreen },
  { name: 'Operator', path: 'operator', component: OperatorScreen },
  { name: 'NotFound', path: '*', component: NotFoundScreen },
];
